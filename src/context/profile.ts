import { createContext, use } from 'react';

import type { Profile } from '@/domain/model';

import { useRequired } from './required';

/** Null until onboarding is done. */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  return useRequired(ProfileContext);
}

export function useProfileIfAny(): Profile | null {
  return use(ProfileContext);
}
