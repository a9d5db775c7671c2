/** Returns a function that runs tasks one at a time, in the order given, each with its own result. */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => {
    last = last.then(task, task);
    return last;
  };
}
