import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { OnPaper } from '@/context/theme';
import { useCardWidth } from '@/hooks/useCardWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { PALETTES } from '@/theme/palette';

import type { SummarySheet, SheetNotes } from './sheet';

/** Keeps each amount on one line, and puts the kg under it. */
function inLines(value: string): string {
  return value.replace(' (', '\n(').replace(/(?<=\d) |(?<!–) (?=\d)/g, '\u00a0');
}

function Small({ children }: PropsWithChildren): ReactElement {
  return (
    <Text size="caption" tone="muted">
      {children}
    </Text>
  );
}

/** The page's contents, at a size that a phone can read. */
export function SheetPreview({ sheet, notes }: { sheet: SummarySheet; notes: SheetNotes }): ReactElement {
  const width = useCardWidth();
  const large = useFontScale() > 1.3;
  return (
    <OnPaper>
      <Card style={styles.paper}>
        <View>
          <Text heading={2} size="title" weight="bold">
            {sheet.title}
          </Text>
          <Small>{sheet.subtitle}</Small>
        </View>
        <View style={styles.facts}>
          {sheet.facts.map(({ title, value, caption }) => (
            <View key={title} accessible style={{ width: large ? '100%' : '48%' }}>
              <Small>{title}</Small>
              <Text size="small" weight="bold">
                {inLines(value)}
              </Text>
              {caption ? <Small>{caption}</Small> : null}
            </View>
          ))}
        </View>
        {sheet.charts.map(({ title, caption, draw }) => (
          <View key={title}>
            <Text size="small" weight="semibold">
              {title}
            </Text>
            <Small>{caption}</Small>
            {draw && <SvgXml aria-hidden xml={draw(width)} />}
          </View>
        ))}
        <View>
          {sheet.table.map((cells, row) => (
            <View key={cells[0]} accessible style={styles.row}>
              {cells.map((cell, column) => (
                <Text
                  key={column}
                  size="caption"
                  maxScale={1}
                  weight={row === 0 ? 'semibold' : 'regular'}
                  style={{ flex: [7, 5, 4, 2.5][column], textAlign: column === 0 ? 'left' : 'right' }}
                >
                  {column === 0 ? cell : inLines(cell)}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <Small>{sheet.foot.join('\n')}</Small>
        {notes.lines.length > 0 && (
          <Text size="small" weight="semibold">
            {notes.title}
          </Text>
        )}
        {notes.lines.map(({ date, text }, index) => (
          <View key={index}>
            <Small>{date}</Small>
            {text ? <Text size="caption">{text}</Text> : null}
          </View>
        ))}
      </Card>
    </OnPaper>
  );
}

const styles = StyleSheet.create({
  paper: { gap: 14 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 12 },
  row: {
    flexDirection: 'row',
    gap: 4,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: PALETTES.light.hairline,
  },
});
