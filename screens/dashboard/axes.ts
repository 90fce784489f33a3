const mostSteps = 4;

/** An axis from zero in whole, round steps, whose top line is at or above the peak. */
export function countAxis(peak: number): { top: number; steps: number } {
  const least = Math.max(1, peak / mostSteps);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find(each => each * power >= least) ?? 10);
  const steps = Math.max(2, Math.ceil(peak / step));
  return { top: steps * step, steps };
}

/** Thins a time axis to at most `room` evenly spaced labels, the latest point among them. */
export function isLabelled(index: number, points: number, room: number) {
  const stride = Math.max(1, Math.ceil((points - 1) / (room - 1)));
  return (points - 1 - index) % stride === 0;
}
