import { NEUTRAL_COLORS, WHITE } from './tokens';

// These colours follow neither the brand nor dark mode, because they are conventional or stored in pictures.

export const RECORDING_COLOR = '#FF3B30';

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
