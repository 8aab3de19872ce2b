import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Row, Spread } from '@/components/ui/Row';

interface Props {
  icon: IconName;
  title: string;
  accept: { label: string; onPress: () => void };
  decline?: { label: string; onPress: () => void };
}

/** A quiet offer. Today shows one at a time. */
export function Prompt({ icon, title, accept, decline }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Row lead={<IconDisc icon={icon} tint="blue" />} title={title} />
      <Spread style={styles.answers}>
        {decline && <PillButton quiet {...decline} />}
        <PillButton {...accept} />
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 2, paddingBottom: 8 },
  answers: { justifyContent: 'flex-end', marginTop: -6 },
});
