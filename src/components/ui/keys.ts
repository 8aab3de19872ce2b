import { Platform } from 'react-native';

/** Props that give a control its keyboard keys in a browser. */
export function onKeys(handlers: Partial<Record<string, (event: KeyboardEvent) => void>>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler(event);
    },
  };
}

function chooseNeighbour({ target }: KeyboardEvent, step: number): void {
  if (!(target instanceof HTMLElement)) return;
  const group = target.closest('[role=radiogroup], [role=tablist]');
  const choices = [...(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? [])];
  const neighbour = choices.at((choices.indexOf(target) + step) % choices.length);
  neighbour?.focus();
  neighbour?.click();
}

/** For a radio or a tab: Space chooses it, and the arrows choose its neighbours. */
export function choiceKeys(choose: () => void): object {
  return onKeys({
    ' ': choose,
    ArrowLeft: (event) => chooseNeighbour(event, -1),
    ArrowRight: (event) => chooseNeighbour(event, 1),
  });
}
