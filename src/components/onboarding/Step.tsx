import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useFailure } from '@/hooks/useFailure';

export interface StepPlace {
  number: number;
  total: number;
  saveError: Error | null;
  onBack: () => void;
}

interface Props {
  place: StepPlace;
  title: string;
  detail: string;
  buttons: ReactNode;
}

/** One question under a back button and a progress bar. */
export function Step({ place, title, detail, buttons, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useLocale();
  const { explain } = useFailure();
  const { number, total, saveError, onBack } = place;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  return (
    <Page
      header={
        <>
          <RoundButton label={t('common.back')} icon="chevron-back" onPress={onBack} />
          <View style={styles.bar}>
            <ProgressBar label={t('onboarding.step', { number, total })} done={number / total} />
          </View>
        </>
      }
      footer={
        <>
          <InlineError message={!!saveError && explain(t('onboarding.saveFailed'), saveError)} centered />
          {buttons}
        </>
      }
    >
      <View style={styles.question}>
        <Text heading={1} size="heading" weight="bold">
          {title}
        </Text>
        <Text tone="muted">{detail}</Text>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, paddingHorizontal: 4 },
  question: { gap: 6, paddingHorizontal: 4, paddingVertical: 10 },
});
