import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { TextCard } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePickedFile } from '@/context/pickedFile';
import { usePickFile } from '@/hooks/usePickFile';

export function WelcomeStep({ onAccept }: { onAccept: () => void }): ReactElement {
  const { t } = useLocale();
  const pickFile = usePickFile();
  const [waiting] = usePickedFile();
  // On a short screen the disclaimer, which the button accepts, comes before the selling points.
  const short = useWindowDimensions().height < 700;
  return (
    <Page
      footer={
        <>
          {waiting && !waiting.isBackup && (
            <Text role="status" size="small" tone="muted" centered style={styles.waiting}>
              {t('onboarding.fileWaits')}
            </Text>
          )}
          <Button label={t('onboarding.accept')} onPress={onAccept} />
          <Button kind="plain" label={t('backup.restoreOrImport')} onPress={pickFile} />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={short ? 64 : 104} />
        <Text heading={1} size="large" weight="bold">
          {t('common.appName')}
        </Text>
        <Text tone="muted" centered>
          {t('onboarding.tagline')}
        </Text>
      </View>
      <View style={[styles.cards, short && styles.reversed]}>
        <RowGroup>
          <Row
            strong
            lead={<IconDisc icon="trending-down" tint="indigo" size={40} />}
            {...t('onboarding.trend')}
          />
          <Row
            strong
            lead={<IconDisc icon="lock-closed" tint="green" size={40} />}
            {...t('onboarding.privacy')}
          />
        </RowGroup>
        <TextCard title={t('disclaimer.heading')} detail={t('disclaimer.text')} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, paddingVertical: 12 },
  waiting: { paddingBottom: 6 },
  cards: { gap: 10 },
  reversed: { flexDirection: 'column-reverse' },
});
