import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Wordmark } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { common } from '@/locales/common';
import { faults } from '@/locales/faults';

interface Props {
  fault: keyof typeof faults;
  /** The error's own words. */
  cause?: string;
  onRetry: () => void;
}

/** A whole screen for what keeps the app from running. */
export function Fault({ fault, cause, onRetry }: Props): ReactElement {
  return (
    <Page header={<Wordmark />}>
      <View style={styles.middle}>
        <Notice icon="alert-circle" tint="coral" {...faults[fault]}>
          {cause ? (
            <Text size="caption" tone="muted" centered selectable>
              {cause}
            </Text>
          ) : null}
          <Button label={common.retry} onPress={onRetry} />
        </Notice>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
