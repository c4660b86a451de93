/** Runs the tasks of one key in turn. Asking for a task that is already waiting joins it. */
export function createLanes() {
  const lanes = new Map();

  return {
    isBusy: (key) => lanes.has(key),

    run(key, task) {
      const lane = lanes.get(key) ?? { last: Promise.resolve(), waiting: new Map() };
      lanes.set(key, lane);
      if (lane.waiting.has(task)) return lane.waiting.get(task);

      async function takeTurn() {
        lane.waiting.delete(task);
        try {
          await task(key);
        } finally {
          if (lane.waiting.size === 0) lanes.delete(key);
        }
      }
      lane.last = lane.last.then(takeTurn, takeTurn);
      lane.waiting.set(task, lane.last);
      return lane.last;
    },
  };
}
