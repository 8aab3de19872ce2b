import { useNavigation } from '@react-navigation/native';

import type { Metric } from '@/domain/metrics';
import type { Instant } from '@/domain/model';

interface Open {
  newEntry(takenAt?: Instant): void;
  entry(id: string): void;
  progress(metric: Metric): void;
}

export function useOpen(): Open {
  const navigation = useNavigation();
  return {
    newEntry: (takenAt) => navigation.navigate('Editor', { takenAt }),
    entry: (id) => navigation.navigate('Editor', { id }),
    progress: (metric) => navigation.navigate('Tabs', { screen: 'Progress', params: { metric } }),
  };
}
