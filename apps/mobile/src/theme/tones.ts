import type { ColorToken } from './palettes';

export type Tone = 'accent' | 'neutral' | 'error';

export const TONE_COLORS: Record<Tone, { background: ColorToken; content: ColorToken }> = {
  accent: { background: 'tint', content: 'accentText' },
  neutral: { background: 'controlBackground', content: 'textSecondary' },
  error: { background: 'errorBackground', content: 'errorText' },
};
