import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** Counts sessions, so that mounted reads know to start again. 0 until the stored one has been looked for. */
  generation: number;
  userId: string | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { generation: 0, userId: null } as SessionState,
  reducers: {
    sessionChanged: (state, { payload: userId }: PayloadAction<string | null>) => ({
      generation: state.generation + 1,
      userId,
    }),
  },
});

export const { sessionChanged } = sessionSlice.actions;
