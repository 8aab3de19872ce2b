import escapeHtml from 'escape-html';

import { PALETTES } from '@/theme/palette';

import type { SummarySheet, SheetNotes } from './sheet';

/** What A4 leaves between the margins, in CSS pixels. Letter is wider. */
const WIDTH = 680;
/** Beyond this, the charts stand side by side to leave the table its room. */
const SHORT_TABLE = 16;

const { ink, muted, hairline } = PALETTES.light;
const STYLE = `
@page { margin: 12mm }
body { max-width: ${WIDTH}px; margin: auto; color: ${ink}; background: #fff; font: 11px/14px -apple-system, Roboto, sans-serif; -webkit-text-size-adjust: none }
h1 { font-size: 22px; line-height: 28px; margin: 0 }
h2 { font-size: 12px; margin: 12px 0 2px }
p { margin: 2px 0 }
small, footer, header p { color: ${muted}; font-size: 10px; font-weight: normal }
header, footer { padding: 8px 0 }
.facts { display: grid; grid-template-columns: repeat(4, 1fr); gap: 10px; padding: 10px 0; border: solid ${hairline}; border-width: 1px 0 }
.facts * { display: block }
.facts b { font-size: 13px; line-height: 17px }
.charts { display: flex; flex-wrap: wrap; justify-content: space-between }
svg { display: block; max-width: 100% }
table { width: 100%; margin-top: 12px; border-collapse: collapse }
td, th { padding: 1px 0; text-align: right; border-bottom: 1px solid ${hairline} }
td:first-child, th:first-child { text-align: left }
.note { display: grid; grid-template-columns: 110px 1fr; white-space: pre-wrap; overflow-wrap: anywhere; break-inside: avoid }`;

/** The only way that words get into the page. */
const text = (tag: string, words = ''): string => `<${tag}>${escapeHtml(words)}</${tag}>`;

export function sheetHtml(
  { title, subtitle, facts, charts, table, foot }: SummarySheet,
  notes: SheetNotes,
  language: string,
): string {
  const width = table.length > SHORT_TABLE && charts.length > 1 ? WIDTH / 2 - 10 : WIDTH;
  return [
    `<!doctype html><html lang="${language}"><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `${text('title', title)}<style>${STYLE}</style>`,
    `<header>${text('h1', title)}${text('p', subtitle)}</header><div class="facts">`,
    ...facts.map(
      (fact) =>
        `<div>${text('small', fact.title)}${text('b', fact.value)}${text('small', fact.caption)}</div>`,
    ),
    '</div><div class="charts">',
    ...charts.map(
      (chart) =>
        `<div style="width:${width}px"><h2>${text('span', chart.title)} ${text('small', chart.caption)}</h2>${chart.draw?.(width) ?? ''}</div>`,
    ),
    '</div><table>',
    ...table.map(
      (cells, row) => `<tr>${cells.map((cell) => text(row === 0 ? 'th' : 'td', cell)).join('')}</tr>`,
    ),
    `</table><footer>${foot.map((line) => text('p', line)).join('')}</footer>`,
    notes.lines.length > 0 ? text('h2', notes.title) : '',
    ...notes.lines.map((note) => `<p class="note">${text('small', note.date)}${text('span', note.text)}</p>`),
  ].join('');
}
