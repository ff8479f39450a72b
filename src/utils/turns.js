/** Makes a function that runs each task once those given before it have ended. */
export function takingTurns() {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/**
 * Makes a function that runs a background task at once, and then rests. However
 * many calls come meanwhile, they share one more run. A failed run is let go.
 */
export function paced(task, restMs) {
  let isBusy = false;
  let isWanted = false;

  async function run() {
    isWanted = isBusy;
    if (isBusy) return;
    isBusy = true;
    await task().catch(() => {});
    setTimeout(() => {
      isBusy = false;
      if (isWanted) run();
    }, restMs);
  }
  return run;
}
