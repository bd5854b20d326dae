import { useCallback, useRef, useState } from 'react';

/** Runs one task at a time and ignores the others, such as the second of a double tap. */
export function useExclusiveTask() {
  // State alone would miss a second call that arrives before the next render.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runTask = useCallback(async (task: () => Promise<void>) => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }, []);

  return { isRunning, runTask };
}
