const IPAD_INSETS = { top: 24, bottom: 20 };

export const WINDOW_SIZES = {
  ipad: { viewport: { width: 1194, height: 834 }, insets: IPAD_INSETS },
  'ipad-portrait': { viewport: { width: 834, height: 1194 }, insets: IPAD_INSETS },
  iphone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  narrow: { viewport: { width: 320, height: 693 }, insets: { top: 44, bottom: 28 } },
};
