import type { BodyField } from '../../model';

/** Lower-case words without accents, so `BodyWeight_(KG)` and `body weight kg` read the same. */
export function wordsOf(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/%/g, ' percent ')
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim();
}

/** Matches any of the comma-separated words or phrases, whole, in the result of `wordsOf`. */
function anyOf(list: string): RegExp {
  return new RegExp(`(?:^| )(?:${list.split(',').map(wordsOf).join('|')})(?= |$)`);
}

/** Headings only rank the columns that their values already allow. */
export const HEADINGS = {
  weightKg:
    anyOf(`weight, weights, bodyweight, weightkg, weightlb, weightlbs, wt, body mass, bodymass, gewicht,
    körpergewicht, poids, peso, vikt, vægt, vekt, paino, waga, váha, hmotnost, súly, testsúly, greutate, ağırlık,
    agirlik, вес, вага, βάρος, 体重, 體重, 체중`),
  waistCm:
    anyOf(`waist, waistline, waistcm, taille, taillenumfang, bauchumfang, cintura, girovita, midja, midje,
    talje, vyötärö, talia, талия, 腰围, 腰圍, ウエスト`),
  /** Something worked out from a measurement, or another thing that is weighed. */
  derived:
    anyOf(`trend, goal, target, ideal, standard, control, change, diff, difference, delta, loss, lost, gain,
    moving, rolling, smoothed, predicted, fat, lean, muscle, bone, water, protein, index, ratio, percent, to, hip,
    height, unit, units, type, id`),
  date: anyOf(`date, dates, datetime, timestamp, time, startdate, starttime, datum, dato, fecha, zeit, zeitpunkt,
    uhrzeit, heure, hora, ora, tijd, tid, päivämäärä, czas, godzina, tarih, дата, время, 日付, 日時, 日期, 时间, 날짜`),
  /** Mean a date only in a heading that means nothing else. */
  vagueDate: anyOf(
    'day, data, when, measured, recorded, logged, created, taken, takenat, tag, dag, jour, dia',
  ),
  otherDate: anyOf('birth, zone, offset, update, updated, modified, export, exported, goal, target'),
  note: anyOf(`note, notes, comment, comments, log, memo, remark, remarks, kommentar, kommentare, notiz, notizen,
    bemerkung, commentaire, commentaires, comentario, comentarios, nota, notas, commento, commenti, opmerking,
    opmerkingen, uwagi, заметка, комментарий, メモ, 备注`),
  unit: anyOf('unit, units, einheit, unité, unidad'),
  person: anyOf('user, username, member, members, person, profile, who'),
};

/** In `stlb`, 12.10 is 12 st 10 lb. */
export type FileUnit = 'kg' | 'lb' | 'st' | 'stlb' | 'g' | 'cm' | 'in';
export const FILE_UNITS: Record<BodyField, FileUnit[]> = {
  weightKg: ['kg', 'lb', 'st', 'stlb', 'g'],
  waistCm: ['cm', 'in'],
};

const UNIT_WORDS: Record<FileUnit, RegExp> = {
  kg: anyOf('kg, kgs, kilo, kilos, kilogram, kilograms, kilogramm, weightkg, кг'),
  lb: anyOf('lb, lbs, pound, pounds, weightlb, weightlbs'),
  st: anyOf('st, stone, stones'),
  stlb: anyOf('st lb, st lbs, stones pounds, stones and pounds'),
  g: anyOf('g, gram, grams'),
  cm: anyOf('cm, centimeter, centimeters, centimetre, centimetres, waistcm, см'),
  // Anywhere but last, "in" is the preposition.
  in: /(?:^| )(?:in$|inch(?:es)?(?= |$))/,
};

/** The one unit that the words name. */
export function unitNamedIn(words: string): FileUnit | undefined {
  const named = Object.values(FILE_UNITS)
    .flat()
    .filter((unit) => UNIT_WORDS[unit].test(words));
  return named.length === 1 ? named[0] : named.find((unit) => unit === 'stlb');
}

export function isUnit(cell: string): boolean {
  return /^\D{1,12}$/.test(cell) && !wordsOf(cell).includes(' ') && unitNamedIn(wordsOf(cell)) !== undefined;
}

export function fieldNamedIn(words: string): BodyField | undefined {
  if (HEADINGS.derived.test(words) || HEADINGS.date.test(words)) return undefined;
  // Alone, "taille" is French for height.
  if (HEADINGS.waistCm.test(words) && !/^taille( cm)?$/.test(words)) return 'waistCm';
  const bare = words.replace(/^mass /, '');
  return HEADINGS.weightKg.test(words) ||
    words === 'mass' ||
    (!bare.includes(' ') && FILE_UNITS.weightKg.some((unit) => UNIT_WORDS[unit].test(bare)))
    ? 'weightKg'
    : undefined;
}

const MONTHS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|maa|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mai|maj|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic|des)/,
];

/** From 1; 0 for a word that is no month. */
export function monthNamed(word: string): number {
  const plain = wordsOf(word);
  return MONTHS.findIndex((month) => month.test(plain)) + 1;
}
