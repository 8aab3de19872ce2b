import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { healthyRangeKg } from '@/domain/bmi';

import { useMeasure, useQuantity } from './useQuantity';

/** "Healthy range at 175 cm" and "56.7–76.3 kg". */
export function useHealthyRange(): { title: string; value: string } {
  const { t } = useLocale();
  const { heightCm } = useProfile();
  const height = useMeasure('heightCm');
  const weight = useQuantity('weight');
  return {
    title: t('common.healthyRangeAt', { height: height.text(heightCm) }),
    value: weight.range(healthyRangeKg(heightCm)),
  };
}
