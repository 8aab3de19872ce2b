import { useEffect, type ReactElement } from 'react';

import { ImportFile } from '@/components/transfer/ImportFile';
import { RestoreFile } from '@/components/transfer/RestoreFile';
import { usePickedFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';
import { attempt } from '@/services/report';

export function ImportScreen(): ReactElement | null {
  const { files } = useServices();
  const [file, setFile] = usePickedFile();

  // Nothing of the file outlives this screen. A copy that cannot be removed now goes at the next launch.
  useEffect(
    () => () => {
      setFile(null);
      void attempt('removing copies of files', files.removeCopies());
    },
    [files, setFile],
  );

  return (
    file &&
    (file.isBackup ? <RestoreFile key={file.id} file={file} /> : <ImportFile key={file.id} file={file} />)
  );
}
