import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/moments';

const watchers = new Set<() => void>();

/** Calls back as each minute begins, and on return to the foreground, since timers sleep in the background. */
export function watchClock(look: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    look();
  }
  tick();
  watchers.add(tick);
  const foreground = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    watchers.delete(tick);
    foreground.remove();
  };
}

/** Nothing tells an app that the clock or the zone was set, so it also looks whenever the screen changes. */
export function checkClock(): void {
  watchers.forEach((tick) => tick());
}

export function deviceZone(): string | null {
  return getCalendars()[0].timeZone;
}
