import { useRef, useState } from 'react';

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  busy: boolean;
  failed: boolean;
}

/** Work started by a tap. A second tap while it runs does nothing. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
  onFailure?: () => void,
): Action<Args> {
  const running = useRef(false);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  function finish(outcome: 'idle' | 'failed'): void {
    running.current = false;
    setStatus(outcome);
    if (outcome === 'failed') onFailure?.();
  }

  return {
    busy: status === 'busy',
    failed: status === 'failed',
    run: (...args) => {
      if (running.current) return;
      running.current = true;
      setStatus('busy');
      work(...args).then(
        () => finish('idle'),
        () => finish('failed'),
      );
    },
  };
}
