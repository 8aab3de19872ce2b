import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/locale';
import type { Tint } from '@/theme/palette';

import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Words {
  title: string;
  detail: string;
}

/** A hero card for an empty state, a fault or a promise, with what to do next as its children. */
export function Notice({
  icon,
  tint,
  title,
  detail,
  children,
}: PropsWithChildren<Words & { icon: IconName; tint: Tint }>): ReactElement {
  return (
    <Card hero style={styles.notice}>
      <IconDisc icon={icon} tint={tint} size={64} />
      <View role={icon === 'alert-circle' ? 'alert' : undefined} style={styles.words}>
        <Text heading={2} size="title" weight="bold" centered>
          {title}
        </Text>
        <Text size="small" tone="muted" centered>
          {detail}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

export function ReadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Notice icon="alert-circle" tint="coral" {...t('faults.read')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}

export function TextCard({ title, detail, children }: PropsWithChildren<Words>): ReactElement {
  return (
    <Card style={styles.words}>
      <Text heading={2} weight="semibold">
        {title}
      </Text>
      <Text size="small" tone="muted">
        {detail}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: 14, paddingTop: 28 },
  words: { gap: 6, alignSelf: 'stretch' },
  actions: { gap: 8, alignSelf: 'stretch', paddingTop: 4 },
});
