import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface Props {
  label: string;
  /** From 0 to 1, while its work runs. */
  done?: number;
  disabled: boolean;
  onPress: () => void;
}

export function WorkButton({ label, done, disabled, onPress }: Props): ReactElement {
  return (
    <View style={styles.work}>
      {done !== undefined && <ProgressBar label={label} done={done} />}
      <Button disabled={disabled || done !== undefined} label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  work: { gap: 10 },
});
