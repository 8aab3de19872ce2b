import { readdirSync } from 'node:fs';

import { createDateFormat } from '@/locales/dateFormat';
import { ENGLISH, LANGUAGES } from '@/locales/languages';
import { createNumberFormat } from '@/locales/numberFormat';
import { createTranslate } from '@/locales/translate';

import { format } from '../support/english';
import { TODAY } from '../support/records';
import { sentences } from '../support/words';

const placeholders = (text) => (text === '' ? null : [...new Set(text.match(/{{.*?}}/g))].sort());

test('every file of words is offered', () => {
  expect(LANGUAGES.map(({ code }) => `${code}.ts`).sort()).toEqual(readdirSync('src/locales/words'));
});

test.each(LANGUAGES)('$name has every sentence, placeholder and plural', async ({ code, load }) => {
  const rules = new Intl.PluralRules(code);
  const forms = [...new Set(Array.from({ length: 200 }, (_, count) => rules.select(count))), 'other'];
  const expected = sentences(ENGLISH.words).flatMap(([key, text]) =>
    forms.map((form) => [key.replace(/_(one|other)$/, `_${form}`), placeholders(text)]),
  );
  const held = sentences((await load()).words).map(([key, text]) => [key, placeholders(text)]);
  expect(Object.fromEntries(held)).toEqual(Object.fromEntries(expected));
});

test('each language counts, and writes dates, in its own way', async () => {
  const lines = LANGUAGES.map(async ({ load }) => {
    const language = await load();
    const t = createTranslate(language, format);
    const [dates, american] = [false, true].map((us) =>
      createDateFormat({ monthFirst: us, clock24: !us }, TODAY, t, language),
    );
    const week = { from: TODAY - 6, to: TODAY };
    return [
      ...[1, 22].map((count) => t('common.entries', { count })),
      dates.dateRange(week, true),
      dates.monthHeading(TODAY),
      american.moment('2025-12-24T18:00'),
    ].join(' | ');
  });
  expect(await Promise.all(lines)).toEqual([
    '1 Eintrag | 22 Einträge | 1. – 7. Jan. 2027 | Januar 2027 | Mi, 24. Dez. 2025, 6:00 nachm.',
    '1 entry | 22 entries | 1 – 7 Jan 2027 | January 2027 | Wed Dec 24, 2025, 6:00 PM',
    '1 registro | 22 registros | 1 – 7 ene 2027 | enero de 2027 | mié 24 dic 2025, 6:00 PM',
    '1 entrée | 22 entrées | 1 – 7 janv. 2027 | janvier 2027 | mer. 24 déc. 2025, 6:00 PM',
    '1 registro | 22 registros | 1 – 7 jan 2027 | janeiro de 2027 | qua, 24 dez 2025, 6:00 PM',
    '1 запись | 22 записи | 1 – 7 янв. 2027 | январь 2027 | ср, 24 дек. 2025, 6:00 ПП',
    '1件の記録 | 22件の記録 | 2027/1/1 – 1/7 | 2027年1月 | 2025/12/24(水) 午後6:00',
  ]);
});

test('an axis shortens its thousands in English alone', async () => {
  const ticks = LANGUAGES.map(async ({ load }) =>
    createNumberFormat({ decimal: ',', grouping: '.' }, (await load()).thousands).short(12_500),
  );
  expect(await Promise.all(ticks)).toEqual(['12.500', '12,5k', ...Array(5).fill('12.500')]);
});
