import { limits } from '@chulgo/domain';
import { Refusal } from './refusal';

const utf8 = new TextDecoder('utf-8', { fatal: true });

function nestsDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return (
    depth === 0 ||
    Object.values(value).some(inner => nestsDeeperThan(depth - 1, inner))
  );
}

export function parseJsonBody(bytes: Buffer): unknown {
  let body: unknown;
  try {
    // Many clients name a content type even when they send nothing.
    body = bytes.length ? JSON.parse(utf8.decode(bytes)) : undefined;
  } catch {
    throw new Refusal('malformed');
  }
  if (nestsDeeperThan(limits.bodyDepth, body)) {
    throw new Refusal('too_large');
  }
  return body;
}
