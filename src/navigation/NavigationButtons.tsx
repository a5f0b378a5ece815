import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { IconButton } from '../components/ui';
import { useLayout } from '../hooks/useLayout';
import { useUiStores } from '../hooks/useUiStores';
import { useAppNavigation } from './routes';

export function BackButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={() => navigation.goBack()} />
  );
}

/** The leading button of a top-level screen. Wider windows have the pane or the rail instead. */
export function DrawerButton(): ReactNode {
  const { shell } = useUiStores();
  const { isCompact } = useLayout();
  return (
    isCompact && (
      <IconButton
        icon={Menu}
        accessibilityLabel="Open menu"
        onPress={() => shell.setState({ isDrawerOpen: true })}
      />
    )
  );
}
