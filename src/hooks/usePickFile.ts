import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useLocale } from '@/context/locale';
import { usePickedFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';

import { useAction } from './useAction';

/** Opens the system's file picker, then the import screen on what was picked. */
export function usePickFile(): () => void {
  const { t } = useLocale();
  const { files } = useServices();
  const navigation = useNavigation();
  const [, setFile] = usePickedFile();
  return useAction(async () => {
    const file = await files.pick();
    if (!file) return;
    setFile({ ...file, id: randomUUID() });
    navigation.navigate('Import');
  }, t('transfer.pickFailed')).run;
}
