import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** The latest request got no answer. */
    offline: false,
    socketOpen: false,
  },
  reducers: {
    offlineChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, offline: payload }),
    socketChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, socketOpen: payload }),
  },
});

export const { offlineChanged, socketChanged } = connectionSlice.actions;
