import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@/components/shell/ConfirmProvider';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { Fault } from '@/components/shell/Fault';
import { FollowLanguage } from '@/components/shell/FollowLanguage';
import { Ground } from '@/components/shell/Ground';
import { InputRoot } from '@/components/shell/InputRoot';
import { LocaleProvider } from '@/components/shell/LocaleProvider';
import { LockGate } from '@/components/shell/LockGate';
import { PickedFileProvider } from '@/context/pickedFile';
import { ProfileContext } from '@/context/profile';
import { ServicesContext } from '@/context/services';
import { createQueryClient } from '@/hooks/data/client';
import { PREFERENCES } from '@/hooks/data/preferences';
import { PROFILE, useStoredProfile } from '@/hooks/data/profile';
import { overviewKey } from '@/hooks/data/readings';
import { Navigation } from '@/navigation/Navigation';
import { StorageError } from '@/services/database/repository';
import { isOutOfSpace } from '@/services/database/space';
import type { Environment } from '@/services/environment';
import { launch, type Launched } from '@/services/launch';

function Screens(): ReactElement {
  const profile = useStoredProfile();
  return (
    <ProfileContext value={profile}>
      <Ground theme={profile?.theme}>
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

function Running({ environment, launched }: { environment: Environment; launched: Launched }): ReactElement {
  const [services] = useState({ ...environment, repository: launched.repository });
  const [client] = useState(() => {
    const filled = createQueryClient();
    filled.setQueryData(PROFILE, launched.profile);
    filled.setQueryData(PREFERENCES, launched.remembered);
    filled.setQueryData(overviewKey(launched.today), launched.overview);
    return filled;
  });
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>
        <Screens />
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** What no data decides is set up while the database opens. */
export function App({ environment }: { environment: Environment }): ReactElement {
  const [launched, setLaunched] = useState<Launched | StorageError | null>(null);
  useEffect(() => void launch(environment).then(setLaunched), [environment]);
  // A browser's SQLite worker never recovers from a failed start.
  const retry = (): void =>
    Platform.OS === 'web' ? window.location.reload() : void launch(environment).then(setLaunched);
  return (
    <LocaleProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <InputRoot>
          {launched instanceof StorageError ? (
            <Ground>
              <Fault
                fault={isOutOfSpace(launched) ? 'space' : launched.fault}
                cause={launched.message}
                onRetry={retry}
              />
            </Ground>
          ) : (
            launched && <Running environment={environment} launched={launched} />
          )}
        </InputRoot>
      </SafeAreaProvider>
    </LocaleProvider>
  );
}
