import { createContext, use } from 'react';

import type { Profile } from '@/domain/model';

import { useRequired } from './required';

/** Null until onboarding is done, and undefined while the database opens. */
export const ProfileContext = createContext<Profile | null | undefined>(null);

export function useProfile(): Profile {
  return useRequired(ProfileContext);
}

export function useProfileIfAny(): Profile | null | undefined {
  return use(ProfileContext);
}
