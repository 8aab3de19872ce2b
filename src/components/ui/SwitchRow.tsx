import type { ReactElement, ReactNode } from 'react';
import { Platform, Switch } from 'react-native';

import { usePalette } from '@/context/theme';

import { Row } from './Row';

interface Props {
  lead?: ReactNode;
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const palette = usePalette();
  const onWeb = Platform.OS === 'web' && {
    activeThumbColor: palette.ink,
    thumbColor: palette.muted,
    trackColor: { false: palette.hairline, true: palette.muted },
    style: { height: 26 },
  };
  return (
    <Row {...row}>
      <Switch
        aria-label={row.title}
        value={value}
        onValueChange={onChange}
        thumbColor={value ? palette.onInk : undefined}
        trackColor={{ false: palette.hairline, true: palette.ink }}
        {...onWeb}
      />
    </Row>
  );
}
