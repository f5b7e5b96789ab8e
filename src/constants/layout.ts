export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radiusScale = { thumbnail: 14, input: 16, card: 20, sheet: 28, full: 999 } as const;

export const SCREEN_MARGIN = spacingScale.lg;
export const GRID_GAP = spacingScale.md;
export const MIN_TOUCH_SIZE = 44;
export const RAISED_SHADOW = "0 2px 10px rgba(34, 41, 31, 0.12)";
/** From this system font scale on, grids have one column. */
export const LARGE_FONT_SCALE = 1.4;
