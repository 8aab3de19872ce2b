import { BODY_FIELDS, type BodyField } from '../../model';
import { fieldNamedIn, type FileUnit } from '../cells/vocabulary';
import type { Sheet } from '../grid/sheet';
import type { Column } from './columns';
import type { Section } from './sections';

export interface Table extends Section {
  columns: Column[];
  /** The columns that could hold each, likeliest first. */
  dates: Column[];
  amounts: Record<BodyField, Column[]>;
}

export interface SurveyedSheet extends Omit<Sheet, 'rows'> {
  tables: Table[];
  /** The one most likely to hold the weights. */
  main: Table;
  /** Titles, headers and remarks. */
  wordRows: number;
  /** From a line such as "Units: lbs". A word in a title is no unit. */
  statedUnits: FileUnit[];
}

export function namesBodyValue({ amounts }: Table): boolean {
  return BODY_FIELDS.some((field) => amounts[field].some(({ words }) => fieldNamedIn(words) === field));
}
