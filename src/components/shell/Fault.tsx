import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Wordmark } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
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
  // A crashed screen has lost its own way out. Before the app opens there is no navigator.
  const navigation = use(NavigationContext);
  const { clearance } = useTabBarSpace();
  return (
    <Page header={<Wordmark />}>
      <View style={[styles.middle, { paddingBottom: clearance }]}>
        <Notice icon="alert-circle" tint="coral" {...faults[fault]}>
          {cause ? (
            <Text size="caption" tone="muted" centered selectable>
              {cause}
            </Text>
          ) : null}
          <Button label={common.retry} onPress={onRetry} />
          {navigation?.canGoBack() && (
            <Button kind="secondary" label={common.back} onPress={navigation.goBack} />
          )}
        </Notice>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
