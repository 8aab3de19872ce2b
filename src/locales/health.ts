import type { HealthProvider } from '@/domain/health';

interface ProviderWords {
  name: string;
  directions: string;
}

export const PROVIDERS: Record<HealthProvider, ProviderWords> = {
  appleHealth: {
    name: 'Apple Health',
    directions: 'In Health, tap your profile picture, then Apps, then Evenkeel.',
  },
  healthConnect: {
    name: 'Health Connect',
    directions: 'In Health Connect, tap App permissions, then Evenkeel.',
  },
};

export const health = {
  title: 'Health data',
  groups: { activity: 'Activity', heart: 'Heart' },
  hide: { title: 'Hide', label: 'Hide activity and heart cards' },
  hidden: 'Hidden. Connect health data in Settings to bring them back.',
  notUpdated: 'Health data could not be updated',
  checkSharing: 'Check sharing',
  states: {
    loading: 'Loading',
    notConnected: 'Not connected',
    notShared: 'Not shared – enable in Settings',
    noData: 'No data',
    noneToday: 'None yet today',
    unavailable: 'Unavailable right now',
  },
  noDataHint: (provider: string): string =>
    `No data: ${provider} has none, or is not sharing it with Evenkeel.`,
  statuses: {
    connected: {
      title: 'Connected',
      detail: 'Read only',
      button: { title: 'Manage', label: 'Manage health data' },
    },
    notConnected: {
      title: 'Not connected',
      detail: 'Read only',
      button: { title: 'Connect', label: 'Connect health data' },
    },
    needsProvider: {
      title: 'Health Connect',
      detail: 'Needs installing or updating',
      button: { title: 'Get', label: 'Get Health Connect' },
    },
  },
  needsProvider: 'Health Connect needs installing or updating first.',
  manageTitle: 'Change what is shared',
  open: (provider: string): string => `Open ${provider}`,
  openFailed: (provider: string): string => `${provider} could not be opened from here.`,
  disconnect: 'Disconnect',
  refusedTitle: 'Nothing was shared',
  connectFailed: 'Health data could not be connected. Try again.',
} as const;
