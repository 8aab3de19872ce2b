import { useId, useLayoutEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const placeOf = (cell: Element): number => Number(cell.getAttribute('data-place'));
const precedes = (a: Element, b: Element): boolean =>
  a.compareDocumentPosition(b) === Node.DOCUMENT_POSITION_FOLLOWING;

/** Works outwards from a cell that stays put, since moving one costs a layout and drops its focus. */
function putInOrder(list: Element): void {
  const cells = [...list.children].sort((a, b) => placeOf(a) - placeOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? cells.length >> 1 : focused;
  cells.slice(fixed).reduce((above, cell) => {
    if (precedes(cell, above)) above.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((below, cell) => {
    if (precedes(below, cell)) below.before(cell);
    return cell;
  });
}

/** FlashList reuses cells in any order, but Tab and a browser's screen reader follow the document's. */
export function OrderedCell({ index, ...rest }: ViewProps & { index: number }): ReactElement {
  const id = useId();
  useLayoutEffect(() => {
    const list = document.getElementById(id)?.parentElement;
    if (list) putInOrder(list);
  }, [id, index]);
  return <View id={id} {...rest} {...{ dataSet: { place: index } }} />;
}
