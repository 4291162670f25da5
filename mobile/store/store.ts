import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { connectionSlice } from './slices/connection';
import { outboxSlice } from './slices/outbox';
import { serverApi, type ThunkExtra } from './slices/server';
import { sessionSlice } from './slices/session';
import { uploadsSlice } from './slices/uploads';

const reducer = combineSlices(connectionSlice, outboxSlice, serverApi, sessionSlice, uploadsSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<RootState> & {
  dispatch: ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
};

export function makeStore(extraArgument: ThunkExtra): AppStore {
  return configureStore({
    reducer,
    // The development checks walk every cached answer on every action.
    middleware: (standard) =>
      standard({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        serverApi.middleware,
      ),
    enhancers: (standard) => standard({ autoBatch: { type: 'tick' } }),
  });
}
