export type PhotoSource = 'camera' | 'library';

export type PhotoPick =
  | { outcome: 'picked'; uris: string[] }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

export interface Photos {
  /** Gives at most `limit` photos, already scaled down for upload. */
  pick(source: PhotoSource, limit: number): Promise<PhotoPick>;
}
