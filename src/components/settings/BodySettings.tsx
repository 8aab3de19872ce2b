import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { Row, RowButton, RowGroup } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { UNIT_SYSTEMS } from '@/domain/model';
import { unitsOf } from '@/domain/unitChoice';
import { useChangeSetting } from '@/hooks/data/profile';
import { useStacked } from '@/hooks/useFontScale';
import { useMeasure, useQuantity } from '@/hooks/useQuantity';
import { listUnits } from '@/locales/quantity';

export function BodySettings(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const height = useMeasure('heightCm');
  const profile = useProfile();
  const { heightCm, unitSystem, goal } = profile;
  const weight = useQuantity('weight');
  const change = useChangeSetting();
  const stacked = useStacked();
  return (
    <RowGroup>
      <Row lead={<IconTile name="swap-horizontal" />} title={t('settings.units')}>
        <Segmented
          label={t('settings.units')}
          options={UNIT_SYSTEMS}
          value={unitSystem}
          titleOf={(system) => t(`systems.${system}.label`)}
          onChange={(system) => change({ unitSystem: system, ownUnits: {} })}
          style={{ width: stacked ? '100%' : 164 }}
        />
      </Row>
      <RowButton
        lead={<IconTile name="options" />}
        title={t('settings.eachUnit')}
        value={listUnits(unitsOf(profile), t)}
        onPress={() => navigation.navigate('Units')}
      />
      <RowButton
        lead={<IconTile name="resize" />}
        title={height.name}
        value={height.text(heightCm)}
        onPress={() => navigation.navigate('Height')}
      />
      <RowButton
        lead={<IconTile name="flag" />}
        title={t('goal.title')}
        value={goal ? weight.text(goal.weightKg) : t('common.none')}
        onPress={() => navigation.navigate('Goal')}
      />
    </RowGroup>
  );
}
