import type * as Phone from './deviceNotifications';

// A page cannot schedule anything for when it is closed, so in a browser the inbox entry is the reminder.
export const onNotificationArrived: typeof Phone.onNotificationArrived = () => () => undefined;
export const onNotificationOpened: typeof Phone.onNotificationOpened = () => () => undefined;
export const devicePushToken: typeof Phone.devicePushToken = async () => null;
export const replaceScheduled: typeof Phone.replaceScheduled = async () => undefined;
