import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const MAX_ATTEMPT_COUNT = 1_000;

export async function waitUntil(condition) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    if (await condition()) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition never held: ${condition}`);
}
