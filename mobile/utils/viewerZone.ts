import { deviceTimeZone } from '@social-plans/core';

/** The zone that every time is shown in. */
export const viewerZone = deviceTimeZone();
