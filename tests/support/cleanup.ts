const cleanupTasks: (() => Promise<unknown>)[] = [];

/** Runs `task` after the current test, last registered first. */
export function registerCleanup(task: () => Promise<unknown>): void {
  cleanupTasks.unshift(task);
}

afterEach(async () => {
  for (const runTask of cleanupTasks.splice(0)) await runTask();
});
