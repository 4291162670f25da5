import type { Me } from '@social-plans/core/contract';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | undefined>(undefined);

/** For pages that anyone can open. */
export function useOptionalMe(): Me | undefined {
  return use(MeContext);
}

/** For pages behind sign-in, which are shown only once the profile is here. */
export function useMe(): Me {
  return use(MeContext)!;
}
