export const palette = {
  page: '#0B0F19',
  raised: '#111827',
  card: '#1F2937',
  translucent: 'rgba(31, 41, 55, 0.65)',
  track: '#374151',
  hairline: 'rgba(255, 255, 255, 0.08)',
  topEdge: 'rgba(255, 255, 255, 0.15)',
  outline: '#6B7280',
  scrim: 'rgba(0, 0, 0, 0.75)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  ink: '#F9FAFB',
  quietInk: '#9CA3AF',
  // White on emerald is 2.5:1, which cannot be read in the sun.
  onBright: '#03140E',
  emerald: '#10B981',
  deepEmerald: '#059669',
  clear: 'transparent',
};

const tone = (solid, ink) => ({ solid, ink, wash: `${solid}26`, edge: `${solid}59` });

/** `solid` is for marks, `ink` for text and icons (at least 4.5:1 on a card or on `wash`), `wash` for grounds. */
export const tones = {
  good: tone(palette.emerald, '#34D399'),
  warning: tone('#F59E0B', '#FBBF24'),
  danger: tone('#EF4444', '#FCA5A5'),
  info: tone('#3B82F6', '#93C5FD'),
  review: tone('#06B6D4', '#67E8F9'),
  stock: tone('#8B5CF6', '#C4B5FD'),
  rework: tone('#EC4899', '#F9A8D4'),
  neutral: tone('#9CA3AF', '#D1D5DB'),
};

export const statusLooks = {
  registered: { tone: 'neutral', icon: 'barcode-outline' },
  allocated: { tone: 'stock', icon: 'cube-outline' },
  assigned: { tone: 'info', icon: 'clipboard-outline' },
  in_progress: { tone: 'warning', icon: 'construct-outline' },
  installed: { tone: 'review', icon: 'flash-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  verified: { tone: 'good', icon: 'shield-checkmark-outline' },
  rejected: { tone: 'rework', icon: 'close-circle-outline' },
};

export const gaps = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 };
export const corners = { sm: 10, md: 16, lg: 24, round: 999 };
export const measures = { target: 48, column: 760, wide: 1240, desk: 1000 };

// A browser's Inter has only Latin letters, and would borrow the rest from a serif face. A phone takes a single name.
const inter = (weight) => `Inter_${weight}${process.env.EXPO_OS === 'web' ? ', system-ui, sans-serif' : ''}`;
export const typefaces = { regular: inter('400Regular'), strong: inter('600SemiBold'), heavy: inter('800ExtraBold') };

export const cardSurface = {
  backgroundColor: palette.translucent,
  borderWidth: 1,
  borderColor: palette.hairline,
  borderTopColor: palette.topEdge,
};
export const floating = { boxShadow: `0 8px 24px ${palette.shadow}` };
export const inputText = {
  minHeight: measures.target,
  paddingRight: gaps.ms,
  color: palette.ink,
  fontFamily: typefaces.regular,
  fontSize: 16,
};
