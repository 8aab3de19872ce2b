import { useProfile } from '@/context/profile';
import { healthyRangeKg } from '@/domain/bmi';
import { common } from '@/locales/common';

import { useMeasure, useQuantity } from './useQuantity';

/** "Healthy range at 175 cm" and "56.7–76.3 kg". */
export function useHealthyRange(): { title: string; value: string } {
  const { heightCm } = useProfile();
  const height = useMeasure('heightCm');
  const weight = useQuantity('weight');
  return {
    title: common.healthyRangeAt(height.text(heightCm)),
    value: weight.range(healthyRangeKg(heightCm)),
  };
}
