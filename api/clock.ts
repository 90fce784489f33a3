// The server's time is carried forward on the monotonic clock, which no one can set.
let anchor = anchorAt(Date.now());

function anchorAt(server: number) {
  return { server, wall: Date.now(), monotonic: performance.now() };
}

/** The server's time, in milliseconds since the epoch. */
export function serverNow(): number {
  return Math.round(anchor.server + performance.now() - anchor.monotonic);
}

/**
 * A stamp is at most one round trip old. The clock moves only as far as that
 * demands, so a slow answer does not make a countdown jump.
 */
export function noteServerTime(stamp: number, roundTrip: number): void {
  anchor = anchorAt(Math.min(Math.max(serverNow(), stamp), stamp + roundTrip));
}

/** The monotonic clock stops while a phone sleeps, so the wall clock fills that gap. */
export function catchUpAfterSleep(): void {
  const byWallClock = anchor.server + Date.now() - anchor.wall;
  anchor = anchorAt(Math.max(serverNow(), byWallClock));
}

/** How far the server is ahead of the phone. It is saved for a launch with no network. */
export function clockLeadSeconds(): number {
  return Math.round((serverNow() - Date.now()) / 1000);
}

export function restoreClockLead(seconds: number): void {
  anchor = anchorAt(Date.now() + seconds * 1000);
}
