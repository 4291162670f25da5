import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { NightPage } from '@/components/account/NightPage';

export default function ResetPasswordPage(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return (
    <NightPage>
      <NewPasswordForm code={code} />
    </NightPage>
  );
}
