import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { RowButton, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';

export function AboutSettings(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <RowGroup>
        <RowButton
          lead={<IconTile name="lock-closed" />}
          title={t('privacy.title')}
          detail={t('privacy.note.promise.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <RowButton
          lead={<IconTile name="document-text" />}
          title={t('disclaimer.title')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </RowGroup>
      <View style={styles.version}>
        <Logo size={28} />
        <Text size="caption" tone="muted" centered>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: 4, paddingTop: 14 },
});
