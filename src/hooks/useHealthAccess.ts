import { useQueryClient } from '@tanstack/react-query';

import { useConfirm } from '@/context/confirm';
import { health, PROVIDERS } from '@/locales/health';
import { settings } from '@/locales/settings';
import { announceFailure, explain } from '@/services/failure';
import { toast } from '@/services/toast';

import { useRemember } from './data/preferences';
import { HEALTH } from './queryClient';
import { useAction } from './useAction';
import type { PresentStore } from './useHealthStore';
import { useUpdateProfile } from './useProfileWrite';

interface HealthAccess {
  /** Shows the system's prompt, or leads to the provider's installation. True once there is access. */
  request(): Promise<boolean>;
  connect(): void;
  disconnect(): void;
  manage(): void;
}

export function useHealthAccess({ store, needsProvider }: PresentStore): HealthAccess {
  const client = useQueryClient();
  const confirm = useConfirm();
  const remember = useRemember();
  const update = useUpdateProfile();
  const { name, directions } = PROVIDERS[store.provider];

  const openSystemPage = (): Promise<void> =>
    store.manage().catch((error) => announceFailure(health.openFailed(name), error));

  // Neither system can open on this app's own switches, so the way there is given first.
  async function leadToSystemPage(title: string): Promise<void> {
    if (await confirm({ title, message: directions, confirm: health.open(name), harmless: true }))
      await openSystemPage();
  }

  async function request(): Promise<boolean> {
    if (needsProvider) return openSystemPage().then(() => false);
    const granted = await store
      .requestRead(store.metrics)
      .catch((error) => announceFailure(health.connectFailed, error));
    // Android stops showing its prompt after two refusals.
    if (granted === false) await leadToSystemPage(health.refusedTitle);
    return granted === true;
  }

  const setConnected = useAction(
    async (healthConnected: boolean) => {
      if (healthConnected && !(await request())) return;
      await update({ healthConnected });
      if (healthConnected) await remember({ healthHidden: '' });
      else client.removeQueries({ queryKey: [HEALTH] });
    },
    (error) => toast.failed(explain(settings.saveFailed, error)),
  );

  return {
    request,
    connect: () => setConnected.run(true),
    disconnect: () => setConnected.run(false),
    manage: () => void leadToSystemPage(health.manageTitle),
  };
}
