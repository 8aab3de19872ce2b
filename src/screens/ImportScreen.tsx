import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ImportFile } from '@/components/transfer/ImportFile';
import { usePickedFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';

export function ImportScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { files } = useServices();
  const [file] = usePickedFile();

  useEffect(
    () => navigation.addListener('beforeRemove', () => void Promise.allSettled([files.removeCopies()])),
    [files, navigation],
  );

  return file && <ImportFile key={file.id} file={file} />;
}
