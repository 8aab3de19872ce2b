import { useConfirm } from '@/context/confirm';
import { health, PROVIDERS } from '@/locales/health';
import { settings } from '@/locales/settings';
import { announceFailure } from '@/services/failure';

import { useSetHealthConnected, type HealthLink } from './data/health';
import { useAction } from './useAction';

interface HealthAccess {
  /** Shows the system's prompt, or leads to the provider's installation. True once there is access. */
  request(): Promise<boolean>;
  connect(): void;
  disconnect(): void;
  manage(): void;
}

export function useHealthAccess({ store, status }: HealthLink): HealthAccess {
  const confirm = useConfirm();
  const setConnected = useSetHealthConnected();
  const { name, directions } = PROVIDERS[store.provider];

  const openSystemPage = (): Promise<void> =>
    store.manage().catch((error) => announceFailure(health.openFailed(name), error));

  // Neither system can open on this app's own switches, so the way there is given first.
  async function leadToSystemPage(title: string): Promise<void> {
    if (await confirm({ title, message: directions, confirm: health.open(name), harmless: true }))
      await openSystemPage();
  }

  async function request(): Promise<boolean> {
    if (status === 'needsProvider') return openSystemPage().then(() => false);
    const granted = await store
      .requestRead(store.metrics)
      .catch((error) => announceFailure(health.connectFailed, error));
    // Android stops showing its prompt after two refusals.
    if (granted === false) await leadToSystemPage(health.refusedTitle);
    return granted === true;
  }

  const change = useAction(async (connected: boolean) => {
    if (!connected || (await request())) await setConnected(connected);
  }, settings.saveFailed);

  return {
    request,
    connect: () => change.run(true),
    disconnect: () => change.run(false),
    manage: () => void leadToSystemPage(health.manageTitle),
  };
}
