import type { DealerStatus } from '@chulgo/domain';

/** What a caller is: a dealer in some status, a reviewer or a partner. */
export type Standing = DealerStatus | 'reviewer' | 'partner';

export interface Identity {
  id: string;
  standing: Standing;
}

/** A token, and who the route lets in. The database judges it at the start of each transaction. */
export interface Caller {
  readonly tokenHash: string;
  readonly allowed: readonly Standing[];
  /** Set once the database has let this caller in. */
  admitted?: boolean;
}
