import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RulerCard } from '@/components/editor/RulerCard';
import type { AmountForm } from '@/components/editor/useAmountForm';
import { Button } from '@/components/ui/Button';
import { OptionCard } from '@/components/ui/OptionCard';
import { CardRow } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/model';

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
  return (
    <Step
      place={place}
      title={t('onboarding.heightTitle')}
      detail={t('onboarding.heightDetail')}
      buttons={<Button label={t('onboarding.next')} onPress={onNext} />}
    >
      <View role="radiogroup" aria-label={t('settings.units')}>
        <CardRow>
          {UNIT_SYSTEMS.map((system) => (
            <OptionCard
              key={system}
              title={t(`systems.${system}.label`)}
              detail={t(`systems.${system}.units`)}
              checked={system === chosen}
              onPress={() => onSystem(system)}
            />
          ))}
        </CardRow>
      </View>
      <RulerCard field={form} resting={RESTING_CM} onSubmit={onNext} />
    </Step>
  );
}
