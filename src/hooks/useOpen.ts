import { useNavigation } from '@react-navigation/native';

import type { Metric } from '@/domain/metrics';
import type { Instant, Measurement } from '@/domain/model';

interface Open {
  newEntry(takenAt?: Instant): void;
  entry(entry: Measurement): void;
  progress(metric: Metric): void;
}

export function useOpen(): Open {
  const navigation = useNavigation();
  return {
    newEntry: (takenAt) => navigation.navigate('Editor', { takenAt }),
    entry: (entry) => navigation.navigate('Editor', { entry }),
    progress: (metric) => navigation.navigate('Tabs', { screen: 'Progress', params: { metric } }),
  };
}
