import type { Observable } from 'rxjs';
import type { PushOptIn } from '@chulgo/domain';

export interface PushMessage {
  /** The same event always has the same id, so it is shown once. */
  id: string;
  type: keyof PushOptIn;
  title: string;
  body: string;
  requestId: string;
  dealId: string | null;
}

/** A message is `received` when it is shown, and `opened` when it is tapped. */
export type PushHandler = (
  message: PushMessage,
  how: 'received' | 'opened',
) => void;

export interface PushGateway {
  /** Asks for permission the first time, and afterwards reports how it stands. */
  register(): Promise<'granted' | 'denied'>;
  /** Messages flow while a handler listens. When the last one leaves, those on show are cleared. */
  onMessage(handler: PushHandler): () => void;
  setOptIn(flags: PushOptIn): void;
}

/** `fromBackend` carries the backend's events for the signed-in dealer, already worded. */
export type CreatePushGateway = (
  fromBackend: Observable<PushMessage>,
) => PushGateway;
