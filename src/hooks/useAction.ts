import { useRef, useState } from 'react';

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  busy: boolean;
  /** Null unless the last run failed. */
  error: Error | null;
}

/** Work started by a tap. A second tap while it runs does nothing. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
  onFailure?: (error: Error) => void,
): Action<Args> {
  const running = useRef(false);
  const [status, setStatus] = useState<'idle' | 'busy' | Error>('idle');

  function finish(outcome: 'idle' | Error): void {
    running.current = false;
    setStatus(outcome);
    if (outcome !== 'idle') onFailure?.(outcome);
  }

  return {
    busy: status === 'busy',
    error: typeof status === 'string' ? null : status,
    run: (...args) => {
      if (running.current) return;
      running.current = true;
      setStatus('busy');
      work(...args).then(() => finish('idle'), finish);
    },
  };
}
