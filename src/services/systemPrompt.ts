let open = 0;

/** Marks the wait for a picker or a prompt of the app's own asking. On Android these put the app in the background. */
export function withSystemPrompt<Result>(answer: Promise<Result>): Promise<Result> {
  open += 1;
  return answer.finally(() => (open -= 1));
}

export function isInSystemPrompt(): boolean {
  return open > 0;
}
