/**
 * Runs the async `task` on request, never concurrently. Requests made during a run
 * coalesce into one more run, so the last run always sees the latest state.
 */
export function createSerialRunner(task, onError) {
  let queue = Promise.resolve();
  let isRunQueued = false;

  function requestRun() {
    if (isRunQueued) {
      return;
    }
    isRunQueued = true;
    queue = queue
      .then(() => {
        isRunQueued = false;
        return task();
      })
      .catch(onError);
  }

  return { requestRun, waitUntilIdle: () => queue };
}
