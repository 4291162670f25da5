import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/services/http';

/** As stored on the device. It holds its whole request, so a retry sends the same bytes whatever the release. */
export interface QueuedWrite {
  /** Also its idempotency key. */
  id: string;
  order: number;
  name: string;
  input: unknown;
  request: { method: string; url: string; body?: unknown };
  /** Set once it is under "Not saved". */
  failure?: Failure;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as QueuedWrite[],
  reducers: {
    writesRestored: (_state, { payload }: PayloadAction<QueuedWrite[]>) => payload,
    writeKept(state, { payload }: PayloadAction<QueuedWrite>) {
      const index = state.findIndex(({ id }) => id === payload.id);
      state[index < 0 ? state.length : index] = payload;
    },
    writeDropped: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
});

export const { writesRestored, writeKept, writeDropped } = outboxSlice.actions;
