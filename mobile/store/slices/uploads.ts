import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/services/http';

/** As stored on the device, beside its file. */
export interface QueuedPhoto {
  /** Names its file, and becomes its storageId. */
  id: string;
  order: number;
  name: string;
  /** Null for my profile photo. */
  eventId: string | null;
  /** From 0 to 1 while it is being sent. */
  progress?: number;
  /** The latest try failed, and another is planned. */
  delay?: Failure;
  /** It waits for the user. */
  failure?: Failure;
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [] as QueuedPhoto[],
  reducers: {
    photosRestored: (_state, { payload }: PayloadAction<QueuedPhoto[]>) => payload,
    photosQueued: (state, { payload }: PayloadAction<QueuedPhoto[]>) => [...state, ...payload],
    photoChanged: (state, { payload }: PayloadAction<Partial<QueuedPhoto>>) =>
      state.map((photo) => (photo.id === payload.id ? { ...photo, ...payload } : photo)),
    photoDropped: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
});

export const { photosRestored, photosQueued, photoChanged, photoDropped } = uploadsSlice.actions;
