import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { usePickedFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';
import { transfer } from '@/locales/transfer';

import { useAction } from './useAction';

/** Opens the system's file picker, then the import screen on what was picked. */
export function usePickFile(): () => void {
  const { files } = useServices();
  const navigation = useNavigation();
  const [, setFile] = usePickedFile();
  return useAction(async () => {
    const file = await files.pick();
    if (!file) return;
    setFile({ ...file, id: randomUUID() });
    navigation.navigate('Import');
  }, transfer.pickFailed).run;
}
