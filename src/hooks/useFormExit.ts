import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '@/context/confirm';
import { common } from '@/locales/common';

interface FormExit {
  /** Closes the form without asking, once its work is stored. */
  leave(): void;
  /** A closing screen still takes taps while it slides away. */
  hasLeft(): boolean;
}

/** Asks before unsaved changes are dropped by Cancel, a gesture or Android's back. */
export function useFormExit(unsaved: boolean): FormExit {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const left = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (left.current || (await confirm(common.discard))) navigation.dispatch(data.action);
  });

  return {
    hasLeft: () => left.current,
    leave: () => {
      left.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
