import { randomUUID } from 'node:crypto';
import type { MediaKind } from '@chulgo/domain';
import { iso } from './rows';

const kinds = {
  idCard: 'idCard',
  portrait: 'profile',
  carSide: 'delivery',
  keys: 'delivery',
} satisfies Record<string, MediaKind>;

/** A row for one of the drawings in `dev/photos`. Its hash names the drawing. */
export function drawnPhoto(
  drawing: keyof typeof kinds,
  ownerId: string,
  at: number,
) {
  const id = randomUUID();
  return {
    id,
    ownerId,
    kind: kinds[drawing],
    contentHash: `drawing:${drawing}:${id}`,
    attachedAt: iso(at),
    createdAt: iso(at),
  };
}
