/** A spreadsheet runs such a cell. Leading apostrophes count too, so that taking one off again is exact. */
export const FORMULA = /^'*[=+\-@]/;

export function unguard(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
