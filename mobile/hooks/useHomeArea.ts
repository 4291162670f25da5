import type { Point } from '@social-plans/core';
import { useMe } from './useMe';

export function useHomeArea(): Point | null {
  const { homeLat: lat, homeLng: lng } = useMe();
  return lat === null || lng === null ? null : { lat, lng };
}
