import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmProvider } from '@/components/shell/ConfirmProvider';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { Fault } from '@/components/shell/Fault';
import { Frame } from '@/components/shell/Frame';
import { LocaleProvider } from '@/context/locale';
import { PickedFileProvider } from '@/context/pickedFile';
import { ProfileProvider } from '@/context/profile';
import { ServicesContext } from '@/context/services';
import { ThemeProvider } from '@/context/theme';
import { useLaunch } from '@/hooks/useLaunch';
import { Navigation } from '@/navigation/Navigation';
import { StorageError } from '@/services/database/repository';
import { isOutOfSpace } from '@/services/database/space';
import type { Environment } from '@/services/environment';

export function App({ environment }: { environment: Environment }): ReactElement | null {
  const { opened, retry } = useLaunch(environment);

  if (!opened) return null;
  if (opened instanceof StorageError) {
    return (
      <ThemeProvider>
        <Frame>
          <Fault
            fault={isOutOfSpace(opened) ? 'space' : opened.fault}
            cause={opened.message}
            onRetry={retry}
          />
        </Frame>
      </ThemeProvider>
    );
  }

  return (
    <ServicesContext value={opened.services}>
      <QueryClientProvider client={opened.queryClient}>
        <ProfileProvider initial={opened.profile}>
          <ThemeProvider>
            <Frame>
              <CrashBoundary>
                <LocaleProvider>
                  <PickedFileProvider>
                    <ConfirmProvider>
                      <Navigation />
                    </ConfirmProvider>
                  </PickedFileProvider>
                </LocaleProvider>
              </CrashBoundary>
            </Frame>
          </ThemeProvider>
        </ProfileProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
