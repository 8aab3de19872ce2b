/** The summary page in words, which the preview and the printed page both lay out. */
export interface SummarySheet {
  title: string;
  subtitle: string;
  facts: { title: string; value: string; caption?: string }[];
  /** `draw` gives SVG of a width, and is null where there is too little for a chart. */
  charts: { title: string; caption: string; draw: ((width: number) => string) | null }[];
  /** Its first row is the heading. */
  table: string[][];
  foot: string[];
}

export interface SheetNotes {
  title: string;
  lines: { date: string; text: string }[];
}
