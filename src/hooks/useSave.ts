import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

import { useAction, type Action } from './useAction';

interface Save<Args extends unknown[]> extends Action<Args> {
  /** Closes the form without asking. */
  leave(): void;
}

/**
 * A form's Save. `store` gives the toast to close with, or null to stay. While there is something `unsaved`, Cancel, a
 * gesture and Android's back ask first.
 */
export function useSave<Args extends unknown[]>(
  store: (...args: Args) => Promise<string | null>,
  { unsaved = false, failure, undo }: { unsaved?: boolean; failure?: string; undo?: () => void },
): Save<Args> {
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirm = useConfirm();
  // A closing screen still takes taps while it slides away.
  const left = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (left.current || (await confirm(t('common.discard')))) navigation.dispatch(data.action);
  });

  function leave(): void {
    left.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }

  const action = useAction(async (...args: Args) => {
    const done = !left.current && (await store(...args));
    if (!done) return;
    haptics.saved();
    if (undo) toast.offer({ kind: 'success', message: done, label: t('common.undo'), run: undo });
    else toast.done(done);
    leave();
  }, failure);
  return { ...action, leave };
}
