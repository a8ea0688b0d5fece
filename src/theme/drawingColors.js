import { NEUTRAL_COLORS, WHITE } from './tokens';

// These colours are stored in pictures, so they follow neither the brand nor dark mode.

export const SIGNATURE_COLORS = {
  paper: WHITE,
  ink: NEUTRAL_COLORS.light.text,
  guide: NEUTRAL_COLORS.light.textMuted,
};

export const ANNOTATION_COLORS = {
  red: '#FF3B30',
  yellow: '#FFD60A',
  blue: '#2F9BFF',
  white: WHITE,
};
