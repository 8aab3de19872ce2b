import { useConfirm } from '@/context/confirm';
import { useLocale } from '@/context/locale';
import { withSystemPrompt } from '@/services/systemPrompt';

import { useSetHealthConnected, type HealthLink } from './data/health';
import { useAction } from './useAction';
import { useFailure } from './useFailure';

interface HealthAccess {
  /** Shows the system's prompt, or leads to the provider's installation. True once there is access. */
  request(): Promise<boolean>;
  connect(): void;
  disconnect(): void;
  manage(): void;
}

export function useHealthAccess({ store, status }: HealthLink): HealthAccess {
  const { t } = useLocale();
  const { announceFailure } = useFailure();
  const confirm = useConfirm();
  const setConnected = useSetHealthConnected();
  const { name, directions } = t(`providers.${store.provider}`);

  const openSystemPage = (): Promise<void> =>
    store.manage().catch((error) => announceFailure(t('health.openFailed', { provider: name }), error));

  // Neither system can open on this app's own switches, so the way there is given first.
  async function leadToSystemPage(title: string): Promise<void> {
    if (
      await confirm({
        title,
        message: directions,
        confirm: t('health.open', { provider: name }),
        harmless: true,
      })
    )
      await openSystemPage();
  }

  async function request(): Promise<boolean> {
    if (status === 'needsProvider') return openSystemPage().then(() => false);
    const granted = await withSystemPrompt(store.requestRead(store.metrics)).catch((error) =>
      announceFailure(t('health.connectFailed'), error),
    );
    // Android stops showing its prompt after two refusals.
    if (granted === false) await leadToSystemPage(t('health.refusedTitle'));
    return granted === true;
  }

  const change = useAction(async (connected: boolean) => {
    if (!connected || (await request())) await setConnected(connected);
  }, t('settings.saveFailed'));

  return {
    request,
    connect: () => change.run(true),
    disconnect: () => change.run(false),
    manage: () => void leadToSystemPage(t('health.manageTitle')),
  };
}
