import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/locale';
import { offers, toast } from '@/services/toast';

import { IconButton, PillButton } from './Button';
import { ToastCard } from './ToastCard';

/** Every Undo that is still open. */
export function Offers(): ReactElement[] {
  const { t } = useLocale();
  return useSyncExternalStore(offers.subscribe, offers.get).map(({ id, label, run, ...words }) => (
    <View key={id} style={styles.offer}>
      <ToastCard {...words}>
        <PillButton
          label={label}
          maxScale={1.3}
          onPress={() => {
            toast.withdraw(id);
            run();
          }}
        />
        <IconButton label={t('common.dismiss')} icon="close" onPress={() => toast.withdraw(id)} />
      </ToastCard>
    </View>
  ));
}

const styles = StyleSheet.create({
  offer: { paddingTop: 6 },
});
