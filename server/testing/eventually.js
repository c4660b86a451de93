import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `attempt` until it stops throwing. */
export async function eventually(attempt, seconds = 30) {
  const deadline = performance.now() + seconds * 1000;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
