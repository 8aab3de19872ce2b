import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import type { Profile } from '@/domain/model';
import { attempt } from '@/services/report';

import { useFailure } from '../useFailure';
import { ALARMS, WRITE } from './client';

export const PROFILE = ['profile'];

type Fields = Partial<Omit<Profile, 'id' | 'disclaimerAcceptedAt' | 'createdAt' | 'updatedAt'>>;
/** New values, or how to get them from what is stored by then. */
type Setting = Fields | ((stored: Profile) => Fields);
type FirstProfile = Pick<Profile, 'heightCm' | 'unitSystem' | 'healthConnected' | 'disclaimerAcceptedAt'>;

/** For the root, which hands it down as context, so that no screen outlives the profile. */
export function useStoredProfile(): Profile | null {
  const { repository, preferences } = useServices();
  const profile = useQuery({ queryKey: PROFILE, queryFn: () => repository.getProfile() }).data ?? null;
  // The profile always wins over the onboarded flag, so a flag that cannot be written does no harm.
  useEffect(() => {
    void attempt('mirroring the profile', profile ? preferences.mirror(profile) : preferences.clear());
  }, [preferences, profile]);
  return profile;
}

/** Changes take turns, each on top of what is stored, and show only once they are stored. */
function useProfileChange(): (change: (stored: Profile | null) => Profile | null) => Promise<void> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationKey: WRITE,
    scope: { id: 'profile' },
    mutationFn: async (change: (stored: Profile | null) => Profile | null) => {
      const profile = change(await repository.getProfile());
      if (profile) await repository.saveProfile(profile);
      client.setQueryData(PROFILE, profile);
    },
  }).mutateAsync;
}

export function useCreateProfile(): (first: FirstProfile) => Promise<void> {
  const change = useProfileChange();
  return (first) => {
    const now = new Date().toISOString();
    return change(
      (stored) =>
        stored ?? {
          ...first,
          id: 'me',
          ownUnits: {},
          goal: null,
          theme: 'system',
          createdAt: now,
          updatedAt: now,
        },
    );
  };
}

export function useUpdateProfile(): (setting: Setting) => Promise<void> {
  const change = useProfileChange();
  return (setting) =>
    change(
      (stored) =>
        stored && {
          ...stored,
          ...(typeof setting === 'function' ? setting(stored) : setting),
          updatedAt: new Date().toISOString(),
        },
    );
}

/** For a control that applies at once, and so reports a failure in a toast. */
export function useChangeSetting(): (setting: Setting) => void {
  const { t } = useLocale();
  const { announceFailure } = useFailure();
  const update = useUpdateProfile();
  return (setting) => void update(setting).catch((error) => announceFailure(t('settings.saveFailed'), error));
}

/** Erases the profile and all that goes with it. Gives false if a cache could not be emptied. */
export function useEraseEverything(): () => Promise<boolean> {
  const { repository, preferences, files, notifier } = useServices();
  const client = useQueryClient();
  return useMutation({
    scope: ALARMS,
    mutationFn: async () => {
      await repository.clearAll();
      const emptied = await attempt(
        'emptying the caches',
        Promise.all([preferences.clear(), files.removeCopies(), notifier?.cancelAll()]),
      );
      client.setQueryData(PROFILE, null);
      client.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== PROFILE[0] });
      return emptied;
    },
  }).mutateAsync;
}
