import type { ReactNode } from 'react';
import { ToastHost } from '@/components/ui/ToastHost';

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <ToastHost />
    </>
  );
}
