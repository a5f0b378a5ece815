import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import type { MenuItem } from '../../stores/Dialogs';
import { IconButton } from './IconButton';

interface Props {
  accessibilityLabel: string;
  title: string;
  items: MenuItem[];
  icon?: LucideIcon;
}

export function MenuButton({
  accessibilityLabel,
  title,
  items,
  icon = Ellipsis,
}: Props): ReactNode {
  const dialogs = useDialogs();
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={accessibilityLabel}
      onPress={event => dialogs.showMenu({ title, items, anchor: event.nativeEvent })}
    />
  );
}
