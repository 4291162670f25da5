import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { GuestEventList } from '@/components/eventLinks/GuestEventList';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { useMe } from '@/hooks/useMe';

export default function GuestEventsPage(): ReactNode {
  if (useMe().kind === 'member') return <Redirect href="/" />;
  return (
    <Page>
      <PageHeader title="Your events" />
      <GuestEventList />
    </Page>
  );
}
