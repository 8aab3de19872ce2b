import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useLocale } from '@/context/locale';
import { useRemembered } from '@/hooks/data/preferences';
import { useFailure } from '@/hooks/useFailure';
import { applyLanguage } from '@/services/language';

/** Follows the setting, which a restore or a reset changes too, and the device, whose language may change meanwhile. */
export function FollowLanguage(): null {
  const { t } = useLocale();
  const { language } = useRemembered();
  const { announceFailure } = useFailure();
  const fail = useEffectEvent((error: Error) => announceFailure(t('language.failed'), error));
  useEffect(() => {
    const follow = (): void => void applyLanguage(language).catch((error) => fail(error));
    follow();
    const returning = AppState.addEventListener('change', follow);
    return () => returning.remove();
  }, [language]);
  return null;
}
