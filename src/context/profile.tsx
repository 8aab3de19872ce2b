import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { Profile } from '@/domain/model';
import { attempt } from '@/services/report';

import { useRequired } from './required';
import { useServices } from './services';

const ProfileContext = createContext<Profile | null>(null);
const ShowProfileContext = createContext<((profile: Profile | null) => void) | null>(null);

export function ProfileProvider({
  initial,
  children,
}: PropsWithChildren<{ initial: Profile | null }>): ReactElement {
  const { preferences } = useServices();
  const [profile, setProfile] = useState(initial);

  // The profile always wins over the onboarded flag, so a flag that cannot be written does no harm.
  useEffect(() => {
    void attempt('mirroring the profile', profile ? preferences.mirror(profile) : preferences.clear());
  }, [preferences, profile]);

  return (
    <ShowProfileContext value={setProfile}>
      <ProfileContext value={profile}>{children}</ProfileContext>
    </ShowProfileContext>
  );
}

/** Null until onboarding is done. */
export function useStoredProfile(): Profile | null {
  return use(ProfileContext);
}

export function useProfile(): Profile {
  return useRequired(ProfileContext);
}

/** Puts a profile on screen once the database holds it. */
export function useShowProfile(): (profile: Profile | null) => void {
  return useRequired(ShowProfileContext);
}
