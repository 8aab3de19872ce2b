import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { PickedFile } from '@/services/files/exchange';

import { useRequired } from './required';

export type HeldFile = PickedFile & { id: string; isBackup: boolean };
type PickedFileState = [HeldFile | null, (file: HeldFile | null) => void];

const PickedFileContext = createContext<PickedFileState | null>(null);

/** Carries a file from the picker to the import screen, since a route's params must be plain data. */
export function PickedFileProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<HeldFile | null>(null);
  return <PickedFileContext value={state}>{children}</PickedFileContext>;
}

export function usePickedFile(): PickedFileState {
  return useRequired(PickedFileContext);
}
