import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Laptop from 'lucide-react-native/icons/laptop';
import ServerIcon from 'lucide-react-native/icons/server';
import type { OsFamily } from '../../types/server';

export const OS_FAMILIES: Record<OsFamily, { label: string; icon: LucideIcon }> = {
  linux: { label: 'Linux', icon: ServerIcon },
  macos: { label: 'macOS', icon: Laptop },
  windows: { label: 'Windows', icon: AppWindow },
};
