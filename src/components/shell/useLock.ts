import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import type { Bounds } from '@/domain/model';
import { useRemembered } from '@/hooks/data/preferences';
import { useAction } from '@/hooks/useAction';
import { attempt } from '@/services/report';
import { isInSystemPrompt } from '@/services/systemPrompt';

const AWAY_MS = 60_000;
/** A picker that was left open does not hold the lock off for good. */
const AWAY_IN_PROMPT_MS = 600_000;

interface Lock {
  /** `away` covers the app in the background, so that it comes back covered if it has to lock. */
  state: 'launching' | 'locked' | 'away' | 'open';
  unlock(): void;
}

export function useLock(): Lock {
  const { t } = useLocale();
  const { lock: device } = useServices();
  const lock = useRemembered().lock ? device : null;
  const [held, setHeld] = useState<'launching' | 'locked' | null>(lock && 'launching');
  const [away, setAway] = useState(false);

  const { run: unlock } = useAction(async () => {
    if (await lock?.authenticate(t('lock.reason'))) setHeld(null);
  });
  const ask = useEffectEvent(() => unlock());
  useEffect(() => {
    if (held) ask();
  }, [held]);

  useEffect(() => {
    if (!lock) return undefined;
    void attempt('covering the app', lock.cover(true));
    let grace: Bounds | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      const now = Date.now();
      if (state === 'inactive') return;
      setAway(state !== 'active');
      // A clock that was set back locks too.
      if (state === 'active' && grace && (now < grace.min || now >= grace.max))
        setHeld((was) => was ?? 'locked');
      grace =
        state === 'active'
          ? undefined
          : (grace ?? { min: now, max: now + (isInSystemPrompt() ? AWAY_IN_PROMPT_MS : AWAY_MS) });
    });
    return () => {
      subscription.remove();
      setAway(false);
      void attempt('uncovering the app', lock.cover(false));
    };
  }, [lock]);

  return { state: lock ? (held ?? (away ? 'away' : 'open')) : 'open', unlock };
}
