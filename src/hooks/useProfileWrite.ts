import { useMutation } from '@tanstack/react-query';

import { useShowProfile } from '@/context/profile';
import { useServices } from '@/context/services';
import type { Profile } from '@/domain/model';
import { settings } from '@/locales/settings';
import { explain } from '@/services/failure';
import { toast } from '@/services/toast';

type Setting = Partial<Pick<Profile, 'heightCm' | 'unitSystem' | 'theme' | 'healthConnected'>>;
type FirstProfile = Pick<Profile, 'heightCm' | 'unitSystem' | 'healthConnected' | 'disclaimerAcceptedAt'>;

/** Changes take turns, each on top of what is stored, and show only once they are stored. */
function useProfileChange(): (change: (stored: Profile | null) => Profile | null) => Promise<void> {
  const { repository } = useServices();
  const show = useShowProfile();
  return useMutation({
    scope: { id: 'profile' },
    mutationFn: async (change: (stored: Profile | null) => Profile | null) => {
      const profile = change(await repository.getProfile());
      if (profile) await repository.saveProfile(profile);
      show(profile);
    },
  }).mutateAsync;
}

export function useCreateProfile(): (first: FirstProfile) => Promise<void> {
  const change = useProfileChange();
  return (first) => {
    const now = new Date().toISOString();
    return change(
      (stored) => stored ?? { ...first, id: 'me', theme: 'system', createdAt: now, updatedAt: now },
    );
  };
}

export function useUpdateProfile(): (setting: Setting) => Promise<void> {
  const change = useProfileChange();
  return (setting) =>
    change((stored) => stored && { ...stored, ...setting, updatedAt: new Date().toISOString() });
}

/** For a control that applies at once, and so reports a failure in a toast. */
export function useChangeSetting(): (setting: Setting) => void {
  const update = useUpdateProfile();
  return (setting) =>
    void update(setting).catch((error) => toast.failed(explain(settings.saveFailed, error)));
}
