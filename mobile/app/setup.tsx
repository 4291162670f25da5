import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SetupForm } from '@/components/account/SetupForm';
import { useMe } from '@/hooks/useMe';
import { ownPage } from '@/utils/navigation';

export default function SetupPage(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return useMe().handle ? <Redirect href={ownPage(next)} /> : <SetupForm />;
}
