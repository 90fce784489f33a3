import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Subject } from 'rxjs';
import type { Client } from '../api/client';
import type { Device } from '../device';
import type { Cache } from './disk/cache';
import type { Disk } from './disk/disk';
import type { reducer } from './reducer';
import type { Turns } from './turns';

/** What every thunk is handed. */
export interface Services {
  device: Device;
  client: Client;
  disk: Disk;
  cache: Cache;
  sessionTurns: Turns;
  tickTurns: Turns;
  /** The `Authorization` header of each session that was signed out of. */
  leftSessions: Subject<string>;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
