import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RulerCard } from '@/components/editor/RulerCard';
import type { AmountForm } from '@/components/editor/useAmountForm';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Radio } from '@/components/ui/Radio';
import { CardRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/model';
import { RADIUS } from '@/theme/layout';

import { Step, type StepPlace } from './Step';

const RESTING_CM = 170;

interface Props {
  place: StepPlace;
  form: AmountForm;
  system: UnitSystem;
  onSystem: (system: UnitSystem) => void;
  onNext: () => void;
}

export function HeightStep({ place, form, system: chosen, onSystem, onNext }: Props): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <Step
      place={place}
      title={t('onboarding.heightTitle')}
      detail={t('onboarding.heightDetail')}
      buttons={<Button label={t('onboarding.next')} onPress={onNext} />}
    >
      <View role="radiogroup" aria-label={t('settings.units')}>
        <CardRow>
          {UNIT_SYSTEMS.map((system) => {
            const checked = system === chosen;
            const { label, units } = t(`systems.${system}`);
            return (
              <Radio
                key={system}
                label={`${label}, ${units}`}
                checked={checked}
                onPress={() => onSystem(system)}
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
      <RulerCard field={form} resting={RESTING_CM} onSubmit={onNext} />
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
