import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { RADIUS, TOUCH_TARGET } from '@/theme/layout';
import { DESTRUCTIVE, SHADOWS } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props {
  label: string;
  /** What is shown, where that differs from the spoken label. */
  title?: string;
  onPress: () => void;
}

type Kind = 'primary' | 'secondary' | 'plain' | 'quietDanger' | 'destructive';

/** A disabled button's label says why it is disabled. */
export function Button({
  label,
  title,
  onPress,
  kind = 'primary',
  disabled,
}: Props & { kind?: Kind; disabled?: boolean }): ReactElement {
  const palette = usePalette();
  const { fill, text } = {
    primary: { fill: palette.ink, text: palette.onInk },
    secondary: { fill: palette.fill, text: palette.ink },
    plain: { fill: undefined, text: palette.ink },
    quietDanger: { fill: undefined, text: palette.danger },
    destructive: DESTRUCTIVE,
    disabled: { fill: palette.fill, text: palette.muted },
  }[disabled ? 'disabled' : kind];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Text weight="semibold" centered maxScale={1.6} style={{ color: text }}>
        {title ?? label}
      </Text>
    </Touchable>
  );
}

export function PillButton({
  label,
  title,
  icon,
  maxScale,
  quiet,
  onPress,
}: Props & { icon?: IconName; maxScale?: number; quiet?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, !quiet && { backgroundColor: palette.fill }]}>
        {icon && <Icon name={icon} size={16} />}
        <Text
          size="small"
          weight="semibold"
          tone={quiet ? 'muted' : 'ink'}
          centered
          maxScale={maxScale}
          style={styles.shrink}
        >
          {title ?? label}
        </Text>
      </View>
    </Touchable>
  );
}

export function RoundButton({
  label,
  onPress,
  icon,
  tone,
}: Props & { icon: IconName; tone?: Tone }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.target, styles.round, { backgroundColor: palette.card }]}
    >
      <Icon name={icon} size={21} tone={tone} />
    </Touchable>
  );
}

/** A quiet icon. */
export function IconButton({
  icon,
  tone = 'muted',
  ...rest
}: Omit<TouchableProps, 'children'> & { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <Touchable {...rest} style={[styles.target, styles.centered, rest.disabled && styles.spent]}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

/** The same, in a card's top corner. */
export function CornerButton(props: Props & { icon: IconName }): ReactElement {
  return (
    <View style={styles.corner}>
      <IconButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  spent: { opacity: 0.25 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.hero,
  },
  corner: { position: 'absolute', top: 8, right: 8 },
  round: { alignItems: 'center', borderRadius: RADIUS.pill, boxShadow: SHADOWS.card },
});
