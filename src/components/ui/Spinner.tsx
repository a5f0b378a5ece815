import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export function Spinner({ color = 'foregroundSecondary' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useTheme().colors[color]} />;
}
