import type { ReactNode } from 'react';
import { CommunityList } from '@/components/communities/CommunityList';
import { NewCommunity } from '@/components/communities/NewCommunity';
import { DetailBody } from '@/components/ui/DetailBody';
import { Footer } from '@/components/ui/Footer';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';

export default function CommunitiesPage(): ReactNode {
  return (
    <Page>
      <PageHeader back title="Communities" />
      <DetailBody>
        <CommunityList />
        <Footer>
          <NewCommunity />
        </Footer>
      </DetailBody>
    </Page>
  );
}
