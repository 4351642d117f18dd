import type { ColorRole } from '../theme/palettes';

export const TONES = {
  info: { content: 'primary', fill: 'tint' },
  good: { content: 'good', fill: 'goodTint' },
  fair: { content: 'fair', fill: 'fairTint' },
  poor: { content: 'poor', fill: 'poorTint' },
} satisfies Record<string, { content: ColorRole; fill: ColorRole }>;

export type Tone = keyof typeof TONES;
