/** Runs `task` again `intervalMs` after each run ends. Returns the function that stops it. */
export function repeatTask(task: () => Promise<unknown>, intervalMs: number): () => void {
  let isStopped = false;
  let timer = setTimeout(runTask, intervalMs);

  async function runTask() {
    await task().catch((error: Error) =>
      console.warn(`A dev server task failed: ${error.message}`),
    );
    if (!isStopped) timer = setTimeout(runTask, intervalMs);
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
