import { useWindowDimensions } from 'react-native';
import { getBreakpoint, spacing, type Breakpoint } from '../theme/layout';

interface Layout {
  breakpoint: Breakpoint;
  isCompact: boolean;
  /** The horizontal margin of a screen's content. */
  screenMargin: number;
}

export function useLayout(): Layout {
  const breakpoint = getBreakpoint(useWindowDimensions().width);
  const isCompact = breakpoint === 'compact';
  return { breakpoint, isCompact, screenMargin: isCompact ? spacing.lg : spacing.xl };
}
