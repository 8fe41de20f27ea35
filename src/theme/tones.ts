import { type ColorName } from './colors';

/** Container and content colour pairs. "overlap" is reserved for being in the same city as a friend. */
export const tones = {
  info: { container: 'linkContainer', content: 'link' },
  neutral: { container: 'neutralContainer', content: 'textSecondary' },
  overlap: { container: 'overlapContainer', content: 'overlapText' },
  success: { container: 'successContainer', content: 'success' },
  error: { container: 'errorContainer', content: 'error' },
  violet: { container: 'violetContainer', content: 'violet' },
  onSolid: { container: 'onSolidContainer', content: 'onSolid' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
