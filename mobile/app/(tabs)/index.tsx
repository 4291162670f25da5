import type { ReactNode } from 'react';
import { HomeFeed } from '@/components/home/HomeFeed';
import { HomeHeader } from '@/components/shell/HomeHeader';
import { Page } from '@/components/ui/Page';

export default function HomePage(): ReactNode {
  return (
    <Page>
      <HomeHeader />
      <HomeFeed />
    </Page>
  );
}
