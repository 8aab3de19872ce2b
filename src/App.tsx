import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmProvider } from '@/components/shell/ConfirmProvider';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { Fault } from '@/components/shell/Fault';
import { FollowLanguage } from '@/components/shell/FollowLanguage';
import { Frame, Ground } from '@/components/shell/Frame';
import { LockGate } from '@/components/shell/LockGate';
import { useLaunch } from '@/components/shell/useLaunch';
import { PickedFileProvider } from '@/context/pickedFile';
import { ProfileContext } from '@/context/profile';
import { ServicesContext } from '@/context/services';
import { THEME_CHOICES } from '@/domain/model';
import { useRemembered } from '@/hooks/data/preferences';
import { useStoredProfile } from '@/hooks/data/profile';
import { Navigation } from '@/navigation/Navigation';
import { StorageError } from '@/services/database/repository';
import { isOutOfSpace } from '@/services/database/space';
import type { Environment } from '@/services/environment';

function Screens({ ready }: { ready: boolean }): ReactElement {
  const profile = useStoredProfile(ready);
  const { theme } = useRemembered();
  return (
    <ProfileContext value={profile}>
      <Ground
        unseen={!ready}
        theme={ready ? profile?.theme : THEME_CHOICES.find((choice) => choice === theme)}
      >
        <FollowLanguage />
        <CrashBoundary>
          <LockGate>
            <PickedFileProvider>
              <ConfirmProvider>
                <Navigation />
              </ConfirmProvider>
            </PickedFileProvider>
          </LockGate>
        </CrashBoundary>
      </Ground>
    </ProfileContext>
  );
}

function Launch({ opened, retry }: ReturnType<typeof useLaunch>): ReactElement | null {
  if (!opened) return null;
  if (opened instanceof StorageError) {
    return (
      <Ground>
        <Fault fault={isOutOfSpace(opened) ? 'space' : opened.fault} cause={opened.message} onRetry={retry} />
      </Ground>
    );
  }

  return (
    <ServicesContext value={opened.services}>
      <QueryClientProvider client={opened.queryClient}>
        <Screens ready={opened.ready} />
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function App({ environment }: { environment: Environment }): ReactElement {
  const launch = useLaunch(environment);
  return (
    <Frame>
      <Launch {...launch} />
    </Frame>
  );
}
