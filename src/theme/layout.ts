export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { tile: 10, field: 12, card: 16, pill: 22 } as const;

/** The smallest touch target, in points. A smaller control makes up the rest with `hitSlop`. */
export const TOUCH_TARGET = 44;

/** Forms and prose stop growing here, so that lines stay readable on an iPad. */
export const READABLE_WIDTH = 720;

export type Breakpoint = 'compact' | 'medium' | 'expanded';

/** Takes the window's width, not the device's, so that Split View and Stage Manager work. */
export function getBreakpoint(windowWidth: number): Breakpoint {
  if (windowWidth < 700) {
    return 'compact';
  }
  return windowWidth < 1024 ? 'medium' : 'expanded';
}
