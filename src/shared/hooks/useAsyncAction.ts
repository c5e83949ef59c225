import { useRef, useState } from 'react';
import { getFailure, type Failure } from '../api/failures';

/** Runs `performAction` at most once at a time, and keeps its failure for display. */
export function useAsyncAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
) {
  // A ref, because a second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await performAction(...args);
    } catch (error) {
      setFailure(getFailure(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, failure };
}
