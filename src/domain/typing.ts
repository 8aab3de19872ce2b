/** What was typed into `before`, wherever the caret stood, to make `after`. Null for any other edit. */
export function insertion(before: string, after: string): string | null {
  const added = after.length - before.length;
  for (let caret = before.length; added > 0 && caret >= 0; caret -= 1) {
    if (after.slice(0, caret) + after.slice(caret + added) === before)
      return after.slice(caret, caret + added);
  }
  return null;
}
