import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Radio } from '@/components/ui/Radio';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { usePalette } from '@/context/theme';
import { THEME_CHOICES } from '@/domain/model';
import { useChangeSetting } from '@/hooks/data/profile';

import { ThemeMiniature } from './ThemeMiniature';

export function ThemePicker(): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const { theme } = useProfile();
  const change = useChangeSetting();
  return (
    <Card role="radiogroup" aria-label={t('settings.theme')} style={styles.card}>
      {THEME_CHOICES.map((choice) => {
        const checked = choice === theme;
        return (
          <Radio
            key={choice}
            label={t(`settings.themes.${choice}`)}
            checked={checked}
            onPress={() => change({ theme: choice })}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor: checked ? palette.ink : palette.card }]}>
              <View style={[styles.miniature, { borderColor: palette.edge }]}>
                <ThemeMiniature choice={choice} />
              </View>
            </View>
            <Text size="small" weight={checked ? 'semibold' : 'regular'} centered maxScale={1.3}>
              {t(`settings.themes.${choice}`)}
            </Text>
          </Radio>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 4, padding: 12 },
  option: { flex: 1, gap: 4 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 16 },
  miniature: { aspectRatio: 100 / 60, borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
});
