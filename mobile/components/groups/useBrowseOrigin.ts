import type { Point } from '@social-plans/core';
import { useEffect, useState } from 'react';
import { useHomeArea } from '@/hooks/useHomeArea';
import { locateDevice } from '@/services/location';

export interface BrowseOrigin {
  point: Point | null;
  device: 'locating' | 'found' | 'denied' | 'unavailable';
}

/** Where the device is. Until that is known, and when it is refused, the home area. */
export function useBrowseOrigin(): BrowseOrigin {
  const home = useHomeArea();
  const [answer, setAnswer] = useState<Point | Exclude<BrowseOrigin['device'], 'found'>>('locating');
  useEffect(() => void locateDevice().then(setAnswer), []);
  return typeof answer === 'string' ? { point: home, device: answer } : { point: answer, device: 'found' };
}
