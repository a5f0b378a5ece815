import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Info from 'lucide-react-native/icons/info';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ComponentType } from 'react';
import type { SettingsSectionId } from '../../navigation/routes';
import { AboutPane, useAboutSummary } from './about/AboutPane';
import { AppearancePane, useAppearanceSummary } from './appearance/AppearancePane';
import { AppLockPane, useAppLockSummary } from './appLock/AppLockPane';
import { BackupPane, useBackupSummary } from './backup/BackupPane';
import { CrashReportsPane, useCrashReportsSummary } from './crashReports/CrashReportsPane';
import { KnownHostsPane, useKnownHostsSummary } from './knownHosts/KnownHostsPane';
import { ProvidersPane, useProvidersSummary } from './providers/ProvidersPane';
import { SyncPane, useSyncSummary } from './sync/SyncPane';
import { TerminalThemePane, useTerminalThemeSummary } from './terminalTheme/TerminalThemePane';

interface SettingsSection {
  title: string;
  icon: LucideIcon;
  /** Returns the row's second line, such as "On · after 1 minute". */
  useSummary(): string;
  Pane: ComponentType;
}

export const SETTINGS_SECTIONS: Record<SettingsSectionId, SettingsSection> = {
  terminalTheme: {
    title: 'Terminal theme',
    icon: Palette,
    useSummary: useTerminalThemeSummary,
    Pane: TerminalThemePane,
  },
  appearance: {
    title: 'Appearance',
    icon: SunMoon,
    useSummary: useAppearanceSummary,
    Pane: AppearancePane,
  },
  providers: {
    title: 'AI providers',
    icon: Sparkles,
    useSummary: useProvidersSummary,
    Pane: ProvidersPane,
  },
  appLock: {
    title: 'App lock',
    icon: LockKeyhole,
    useSummary: useAppLockSummary,
    Pane: AppLockPane,
  },
  knownHosts: {
    title: 'Known hosts',
    icon: FingerprintPattern,
    useSummary: useKnownHostsSummary,
    Pane: KnownHostsPane,
  },
  sync: { title: 'iCloud sync', icon: Cloud, useSummary: useSyncSummary, Pane: SyncPane },
  backup: { title: 'Backup', icon: Archive, useSummary: useBackupSummary, Pane: BackupPane },
  crashReports: {
    title: 'Crash reports',
    icon: Bug,
    useSummary: useCrashReportsSummary,
    Pane: CrashReportsPane,
  },
  about: { title: 'About', icon: Info, useSummary: useAboutSummary, Pane: AboutPane },
};

export const SETTINGS_GROUPS: { title: string; sectionIds: SettingsSectionId[] }[] = [
  { title: 'Look and feel', sectionIds: ['terminalTheme', 'appearance'] },
  { title: 'AI', sectionIds: ['providers'] },
  { title: 'Security', sectionIds: ['appLock', 'knownHosts'] },
  { title: 'General', sectionIds: ['sync', 'backup', 'crashReports', 'about'] },
];
