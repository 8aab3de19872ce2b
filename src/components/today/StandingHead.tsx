import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, type IconName } from '@/components/ui/Icon';
import { ChangePill } from '@/components/ui/Pill';
import { Spread } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Standing } from '@/domain/goal';
import { usePaceText } from '@/hooks/usePaceText';
import { useReadingNote } from '@/hooks/useReadingNote';

interface Props {
  title: string;
  icon: IconName;
  standing: Standing;
}

/** The top of the goal's or the trend's card: its name, its figure as children, and the pace. */
export function StandingHead({ title, icon, standing, children }: PropsWithChildren<Props>): ReactElement {
  const pace = usePaceText('weight', standing.pace);
  const date = useReadingNote('weight', { day: standing.day, value: standing.trendKg });
  return (
    <>
      <View style={styles.title}>
        <Text size="small" tone="muted" style={styles.grow}>
          {[title, date].filter(Boolean).join(' · ')}
        </Text>
        <IconDisc icon={icon} tint="indigo" size={28} />
      </View>
      <Spread style={styles.figure}>
        {children}
        {pace ? <ChangePill text={pace} /> : null}
      </Spread>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  figure: { paddingTop: 2, paddingBottom: 10 },
});
