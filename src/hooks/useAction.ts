import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useFailure } from './useFailure';

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  busy: boolean;
  /** Null unless the last run failed. */
  error: Error | null;
}

/** Work started by a tap. Another tap while it runs does nothing. `failure` is the toast for when it fails. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
  failure?: string,
): Action<Args> {
  const { announceFailure } = useFailure();
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (args: Args) => work(...args),
    onError: (cause) => failure && announceFailure(failure, cause),
    onSettled: () => {
      running.current = false;
    },
  });
  return {
    error,
    busy: isPending,
    run: (...args) => {
      if (running.current) return;
      running.current = true;
      mutate(args);
    },
  };
}
