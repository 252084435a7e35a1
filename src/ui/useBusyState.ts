import { useRef, useState } from 'react';

/** Tracks a slow task for a button's spinner, and ignores another one until it ends. */
export function useBusyState(): [
  isBusy: boolean,
  runTask: (task: () => Promise<unknown>) => Promise<void>,
] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function setRunning(value: boolean): void {
    isRunning.current = value;
    setIsBusy(value);
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    setRunning(true);
    await task().finally(() => setRunning(false));
  }

  return [isBusy, runTask];
}
