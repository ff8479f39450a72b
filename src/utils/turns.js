/** Makes a function that runs each task once those given before it have ended. */
export function takingTurns() {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
