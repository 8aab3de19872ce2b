import { LATER_SCREENS, type LaterName, type Screen } from './laterScreens';

export function later(name: LaterName): () => Screen {
  return LATER_SCREENS[name];
}

/** A phone has every screen in its one bundle. */
export function FetchLaterScreens(): null {
  return null;
}
