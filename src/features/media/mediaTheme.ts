import { MEDIA_BACKGROUND } from '../../theme/palettes';
import { THEMES } from '../../theme/theme';

/** Whatever lies over a photo or a video uses the dark theme, whichever theme the app has. */
export const MEDIA_THEME = THEMES['contrast-dark'];

/** Keeps white text above 7:1 even over a white picture. */
export const SCRIM_COLOR = `${MEDIA_BACKGROUND}B3`;
