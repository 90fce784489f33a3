import { setTimeout as realPause } from 'node:timers/promises';

const stepMs = 50;
const patienceMs = 90_000;

/** Moves Jest's clock on in small steps, and lets real sockets work between them. */
export async function pass(ms) {
  for (let passed = 0; passed < ms; passed += stepMs) {
    await realPause(1);
    jest.advanceTimersByTime(stepMs);
  }
}

export async function eventually(check) {
  for (let passed = 0; passed < patienceMs; passed += stepMs) {
    try {
      return check();
    } catch {
      await pass(stepMs);
    }
  }
  return check();
}
