import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeightCard } from '@/components/editor/HeightCard';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Radio } from '@/components/ui/Radio';
import { CardRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/context/theme';
import { UNIT_SYSTEMS } from '@/domain/model';
import type { HeightForm } from '@/hooks/useHeightForm';
import { SYSTEM_NAMES } from '@/locales/metrics';
import { onboarding } from '@/locales/onboarding';
import { settings } from '@/locales/settings';
import { RADIUS } from '@/theme/layout';

import { Step, type StepPlace } from './Step';

export function HeightStep({
  place,
  form,
  onNext,
}: {
  place: StepPlace;
  form: HeightForm;
  onNext: () => void;
}): ReactElement {
  const palette = usePalette();
  return (
    <Step
      place={place}
      title={onboarding.heightTitle}
      detail={onboarding.heightDetail}
      buttons={<Button label={onboarding.next} onPress={onNext} />}
    >
      <View role="radiogroup" aria-label={settings.units}>
        <CardRow>
          {UNIT_SYSTEMS.map((system) => {
            const checked = system === form.system;
            const { label, units } = SYSTEM_NAMES[system];
            return (
              <Radio
                key={system}
                label={`${label}, ${units}`}
                checked={checked}
                onPress={() => form.setSystem(system)}
                style={[
                  styles.option,
                  { backgroundColor: palette.card, borderColor: checked ? palette.ink : palette.card },
                ]}
              >
                <View style={styles.words}>
                  <Text weight="semibold">{label}</Text>
                  <Text size="caption" tone="muted">
                    {units}
                  </Text>
                </View>
                <Icon
                  name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  tone={checked ? 'ink' : 'muted'}
                />
              </Radio>
            );
          })}
        </CardRow>
      </View>
      <HeightCard form={form} onSubmit={onNext} />
    </Step>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 13,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  words: { flex: 1 },
});
