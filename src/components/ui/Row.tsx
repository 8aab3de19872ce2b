import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';

import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

/** Past this text size an icon's room goes to the words. */
const ICONS_UP_TO_SCALE = 1.5;
/** A caption wraps down to this width before it pushes what is beside it onto another line. */
const CAPTION_WIDTH = 90;

interface Props {
  lead?: ReactNode;
  title: string;
  detail?: string;
  /** A smaller line than `detail`, for beside a field. */
  caption?: string;
  tone?: Tone;
  strong?: boolean;
}

/** Children at both ends of a line, which wraps when they do not fit. */
export function Spread({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.spread, style]} {...rest} />;
}

export function Row({
  lead,
  title,
  detail,
  caption,
  tone,
  strong,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const scale = useFontScale();
  return (
    <View style={styles.row}>
      {scale <= ICONS_UP_TO_SCALE && lead}
      <Spread style={styles.grow}>
        <View style={[styles.words, caption ? { flex: 1, minWidth: CAPTION_WIDTH * scale } : null]}>
          <Text tone={tone} weight={strong ? 'semibold' : 'regular'}>
            {title}
          </Text>
          {(detail ?? caption) ? (
            <Text size={detail ? 'small' : 'caption'} tone="muted">
              {detail ?? caption}
            </Text>
          ) : null}
        </View>
        {children}
      </Spread>
    </View>
  );
}

export function RowButton({
  value,
  expanded,
  onPress,
  ...row
}: Props & { value?: string; expanded?: boolean; onPress: () => void }): ReactElement {
  return (
    <Touchable
      label={[row.title, value, row.detail, row.caption].filter(Boolean).join(', ')}
      aria-expanded={expanded}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.grow}>
        <Row {...row}>
          {value ? (
            <Text tone="muted" style={styles.value}>
              {value}
            </Text>
          ) : null}
        </Row>
      </View>
      <Icon name={expanded ? 'chevron-down' : 'chevron-forward'} tone="muted" />
    </Touchable>
  );
}

export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, paddingVertical: 4 },
  words: { flexShrink: 1, paddingVertical: 8 },
  value: { flexShrink: 1, paddingVertical: 4 },
  grow: { flex: 1 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  group: { paddingVertical: 0 },
});
