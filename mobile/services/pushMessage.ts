export interface PushMessage {
  title: string;
  body: string;
  /** The app page that it is about. */
  path: string;
}

export interface Reminder extends PushMessage {
  at: number;
  /** I bring something, which is the one reason to ask for the permission to notify. */
  bringing: boolean;
}
