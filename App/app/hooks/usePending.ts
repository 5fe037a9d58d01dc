import { useRef, useState } from 'react';

import { logFailure } from '@app/log';

interface Pending {
  run: () => Promise<void>;
  pending: boolean;
  error: string | undefined;
}

/** Runs one task at a time, and keeps the reason why the last one failed. */
export default function usePending(task: (() => unknown) | undefined): Pending {
  // State alone would let a double tap through before the next render.
  const running = useRef(false);
  const [pending, setPending] = useState(false);
  const [error, setError] = useState<string>();

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setPending(true);
    setError(undefined);
    try {
      await task?.();
    } catch (reason) {
      void logFailure('An action', reason);
      setError(
        (reason instanceof Error && reason.message) ||
          'Something went wrong. Try again.',
      );
    } finally {
      running.current = false;
      setPending(false);
    }
  }

  return { run, pending, error };
}
