import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useLocale } from '@/context/locale';
import { usePickedFile } from '@/context/pickedFile';
import { useProfileIfAny } from '@/context/profile';
import { useServices } from '@/context/services';
import { backupVersionOf } from '@/domain/backup/format';
import { isTooLarge } from '@/domain/transfer/fileProblem';

import { useAction } from './useAction';

/** Opens the system's file picker, then the import screen on what was picked. Only a backup can do without a profile. */
export function usePickFile(): () => void {
  const { t } = useLocale();
  const { files } = useServices();
  const navigation = useNavigation();
  const profile = useProfileIfAny();
  const [, setFile] = usePickedFile();
  return useAction(async () => {
    const file = await files.pick();
    if (!file) return;
    const isBackup = !isTooLarge(file.size) && backupVersionOf(await file.read()) !== undefined;
    setFile({ ...file, isBackup, id: randomUUID() });
    if (profile || isBackup) navigation.navigate('Import');
  }, t('transfer.pickFailed')).run;
}
