export const SPACE = { tight: 6, gap: 10, section: 14, card: 16, screen: 20 } as const;

export const RADIUS = { field: 14, row: 16, card: 20, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** On a tablet or in a desktop browser the app keeps a phone's proportions. */
export const MAX_CONTENT_WIDTH = 560;
