import type { ThemeChoice } from '@/domain/model';

import { entries } from './common';

export const settings = {
  body: 'Body',
  units: 'Units',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' } satisfies Record<ThemeChoice, string>,
  yourData: 'Your data',
  about: 'About',
  version: (version: string): string => `Version ${version}`,
  saveFailed: 'That setting could not be saved. Nothing was changed.',
  reset: 'Delete all my data',
  resetTitle: 'Delete all your data?',
  resetMessage: (count: string): string =>
    `This erases ${entries(count)}, your height and your settings from this device. It cannot be undone.`,
  resetConfirm: 'Delete everything',
  resetFailed: 'Your data could not be deleted. Nothing was changed.',
  resetIncomplete: 'Your entries are deleted, but the app’s cache could not be emptied.',
} as const;
