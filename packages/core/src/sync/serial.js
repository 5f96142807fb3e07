/** Makes a function that runs the tasks given to it one after another. */
export function createSerial() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
