import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { healthyRangeKg } from '@/domain/bmi';
import { unitOf } from '@/domain/metrics';
import { common } from '@/locales/common';

/** "Healthy range at 175 cm" and "56.7–76.3 kg". */
export function useHealthyRange(): { title: string; value: string } {
  const { format } = useLocale();
  const { heightCm, unitSystem } = useProfile();
  return {
    title: common.healthyRangeAt(format.height(heightCm, unitSystem)),
    value: format.range(healthyRangeKg(heightCm), unitOf('weight', unitSystem)),
  };
}
