import type { ComponentType } from 'react';

import { Toaster } from '@/components/shell/Toaster';
import { AboutBmiScreen } from '@/screens/AboutBmiScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { DayScreen } from '@/screens/DayScreen';
import { DisclaimerScreen } from '@/screens/DisclaimerScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { GoalScreen } from '@/screens/GoalScreen';
import { HeightScreen } from '@/screens/HeightScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { LanguageScreen } from '@/screens/LanguageScreen';
import { MonthScreen } from '@/screens/MonthScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { ReminderScreen } from '@/screens/ReminderScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SummaryScreen } from '@/screens/SummaryScreen';
import { UnitsScreen } from '@/screens/UnitsScreen';

/** All but Today. With inline requires, a screen's code stays unrun until it is opened. */
export const LATER_SCREENS = {
  Editor: (): Screen => EditorScreen,
  Height: (): Screen => HeightScreen,
  Month: (): Screen => MonthScreen,
  Day: (): Screen => DayScreen,
  Goal: (): Screen => GoalScreen,
  Units: (): Screen => UnitsScreen,
  Backup: (): Screen => BackupScreen,
  Reminder: (): Screen => ReminderScreen,
  Summary: (): Screen => SummaryScreen,
  Language: (): Screen => LanguageScreen,
  AboutBmi: (): Screen => AboutBmiScreen,
  Disclaimer: (): Screen => DisclaimerScreen,
  Privacy: (): Screen => PrivacyScreen,
  Onboarding: (): Screen => OnboardingScreen,
  Import: (): Screen => ImportScreen,
  Progress: (): Screen => ProgressScreen,
  History: (): Screen => HistoryScreen,
  Settings: (): Screen => SettingsScreen,
  Toaster: (): Screen => Toaster,
};

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Each has its own route's props.
export type Screen = ComponentType<any>;
export type LaterName = keyof typeof LATER_SCREENS;
