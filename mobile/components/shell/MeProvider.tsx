import type { ReactNode } from 'react';
import { MeContext } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { meRead } from '@/store/features/account';
import { useAppSelector } from '@/store/hooks';

export function MeProvider({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useAppSelector(({ session }) => session.userId !== null);
  const { data: me } = useRead(meRead, signedIn ? {} : null);
  return <MeContext value={me}>{children}</MeContext>;
}
