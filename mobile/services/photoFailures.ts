import type { Failure } from './http';

// Their statuses mark them as refusals, which no retry can mend.
export const UNREADABLE: Failure = {
  status: 400,
  code: 'not_a_photo',
  message: "That file isn't a photo that this device can read",
};
export const NO_ROOM: Failure = {
  status: 413,
  code: 'no_room',
  message: "This device's storage is full. Make some room and add the photo again.",
};
export const INTERRUPTED: Failure = {
  status: 410,
  code: 'interrupted',
  message: 'The app closed before this photo was saved. Please add it again.',
};
