type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** The returned function runs tasks one at a time, in order. A rejection stops no later task. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (runTask) => {
    const result = lastTask.then(runTask);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
