import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  busy: boolean;
  /** Null unless the last run failed. */
  error: Error | null;
}

/** Work started by a tap. Another tap while it runs does nothing. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
  onFailure?: (error: Error) => void,
): Action<Args> {
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (args: Args) => work(...args),
    onError: onFailure,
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
