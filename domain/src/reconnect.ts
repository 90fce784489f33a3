const shortestMs = 500;
const firstWindowMs = 8_000;
const longestWindowMs = 30_000;

/**
 * The wait before connecting again, after this many failures in a row. It is
 * drawn from the whole window, so phones cut off together come back spread out,
 * and all within half a minute of the server's return. `draw` is from 0 to 1.
 */
export function reconnectDelay(failures: number, draw: number): number {
  const span = Math.min(firstWindowMs * 2 ** (failures - 1), longestWindowMs);
  return shortestMs + draw * (span - shortestMs);
}
