/** All values are in dp. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { thumbnail: 10, control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const CONTROL_HEIGHT = { touchTarget: 48, button: 56, mainAction: 64 } as const;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;
