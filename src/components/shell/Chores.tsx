import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { usePickedFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';
import { useRemembered } from '@/hooks/data/preferences';

import { AutoBackup } from './AutoBackup';
import { Reminders } from './Reminders';

/** What runs unseen beside the tabs. */
export function Chores(): ReactElement {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { backupFolder } = useRemembered();
  // Another app's file that was picked on the welcome screen has waited for the profile.
  const [waiting] = useState(usePickedFile()[0]);
  useEffect(() => {
    if (waiting && !waiting.isBackup) navigation.navigate('Import');
  }, [navigation, waiting]);

  return (
    <>
      {backupFolder ? <AutoBackup folder={backupFolder} /> : null}
      {notifier && <Reminders notifier={notifier} />}
    </>
  );
}
