import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Wordmark } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import type { StorageError } from '@/services/database/repository';

interface Props {
  fault: StorageError['fault'] | 'space' | 'crash';
  /** The error's own words. */
  cause?: string;
  onRetry: () => void;
}

/** A whole screen for what keeps the app from running. */
export function Fault({ fault, cause, onRetry }: Props): ReactElement {
  const { t } = useLocale();
  // A crashed screen has lost its own way out. Before the app opens there is no navigator.
  const navigation = use(NavigationContext);
  const { clearance } = useTabBarSpace();
  return (
    <Page header={<Wordmark />}>
      <View style={[styles.middle, { paddingBottom: clearance }]}>
        <Notice icon="alert-circle" tint="coral" {...t(`faults.${fault}`)}>
          {cause ? (
            <Text size="caption" tone="muted" centered selectable>
              {cause}
            </Text>
          ) : null}
          <Button label={t('common.retry')} onPress={onRetry} />
          {navigation?.canGoBack() && (
            <Button kind="secondary" label={t('common.back')} onPress={navigation.goBack} />
          )}
        </Notice>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
