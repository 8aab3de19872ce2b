import { use, useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmContext, type Confirmation } from '@/context/confirm';
import { CoveredContext } from '@/context/covered';

import { Dialog } from './Dialog';

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [open, setOpen] = useState<(Confirmation & { resolve: (confirmed: boolean) => void }) | null>(null);
  const covered = use(CoveredContext);

  const confirm = useCallback((confirmation: Confirmation) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setOpen({ ...confirmation, resolve }));
  }, []);

  function answer(confirmed: boolean): void {
    setOpen(null);
    open?.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && !covered && <Dialog confirmation={open} onAnswer={answer} />}
    </ConfirmContext>
  );
}
