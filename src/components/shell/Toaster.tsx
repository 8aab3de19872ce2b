import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Offers } from '@/components/ui/Offers';
import { ToastCard } from '@/components/ui/ToastCard';
import { notice, toast, type ToastKind } from '@/services/toast';

// A hidden toast would otherwise stay within reach of screen readers.
const render = ({ isVisible, type, text1 }: ToastConfigParams<unknown>): ReactElement | null =>
  isVisible ? <ToastCard kind={type === 'error' ? 'error' : 'success'} message={text1} /> : null;
const KINDS: Record<ToastKind, typeof render> = { success: render, error: render };

/** Offers float here over the tabs alone. A page has buttons at its top, and shows them at its foot. */
export function Toaster({ overTabs }: { overTabs: boolean }): ReactElement {
  const { top } = useSafeAreaInsets();
  const due = useSyncExternalStore(notice.subscribe, notice.get);
  useEffect(() => {
    if (due)
      Toast.show({ type: due.type, text1: due.message, visibilityTime: due.type === 'error' ? 5000 : 2200 });
    else Toast.hide();
  }, [due]);
  useEffect(() => toast.hide, []);
  return (
    <View style={[styles.stack, { top }]}>
      {overTabs && <Offers />}
      <View>
        <Toast config={KINDS} topOffset={6} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: 0, right: 0 },
});
