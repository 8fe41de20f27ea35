export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 70;

export const radii = { input: 16, group: 20, document: 24, card: 28, round: 999 };

export const shadows = {
  small: '0 2px 8px rgba(16, 24, 40, 0.10)',
  large: '0 8px 24px rgba(16, 24, 40, 0.14)',
};
