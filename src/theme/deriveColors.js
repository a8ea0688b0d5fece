import {
  areDistinguishable,
  blendColors,
  findReadableShade,
  getContrast,
  getTextColorOn,
  isAchromatic,
} from './contrast';
import { BLACK, NEUTRAL_COLORS, WHITE } from './tokens';

const TINT_OPACITY = 0.12;
const BRIGHT_TINT_OPACITY = 0.3;
const MAX_BRIGHT_CONTRAST = 1.8;
const MID_SHADE_CONTRAST = 3;
const GRADIENT_OPACITY = 0.22;
const PALE_GRADIENT_OPACITY = 0.1;
// Two fills with less contrast than this need a line between them.
const MIN_EDGE_CONTRAST = 1.25;
// A fill with less contrast than this against the surface does not read as a button.
const MIN_FILL_CONTRAST = { light: 1.25, dark: 2.2 };
const MIN_ACCENT_CONTRAST = { light: 5.5, dark: 7 };

const hasVisibleEdge = (first, second) =>
  getContrast(first, second) >= MIN_EDGE_CONTRAST;

/** Darkens a nearly white brand slightly, and moves any other away from its text colour. */
const getGradientEnd = brand => {
  if (!hasVisibleEdge(brand, WHITE)) {
    return blendColors(NEUTRAL_COLORS.light.text, brand, PALE_GRADIENT_OPACITY);
  }
  const target = getTextColorOn(brand) === WHITE ? BLACK : WHITE;
  return blendColors(target, brand, GRADIENT_OPACITY);
};

/** Headers use the organisation's exact primary colour. */
const deriveHeaderColors = (brand, { surface, background, border }) => {
  const onBrand = getTextColorOn(brand);
  const isDistinct = [surface, background].every(neutral =>
    hasVisibleEdge(brand, neutral),
  );
  const isPale = !hasVisibleEdge(brand, WHITE);

  return {
    brand,
    brandBorder: isDistinct ? brand : border,
    brandGradientEnd: getGradientEnd(brand),
    onBrand,
    onBrandMuted: findReadableShade(blendColors(onBrand, brand, 0.85), [brand]),
    logoBackground: WHITE,
    logoBorder: isPale ? NEUTRAL_COLORS.light.border : 'transparent',
    onLogoBackground: onBrand === WHITE ? brand : NEUTRAL_COLORS.light.text,
  };
};

/**
 * White in light mode and black in dark mode would give grey controls, which look
 * disabled. The secondary colour replaces them.
 */
const chooseControlColor = ({ primaryColor, secondaryColor }, mode) => {
  const { surface, text } = NEUTRAL_COLORS[mode];
  const isUsable = color =>
    !isAchromatic(color) ||
    getContrast(color, surface) >= MIN_FILL_CONTRAST[mode];

  return [primaryColor, secondaryColor].find(isUsable) ?? text;
};

/** A bright colour, such as yellow, is a different colour once it is dark enough to read. */
const deriveAccent = (primary, mode) => {
  const { surface, background, text } = NEUTRAL_COLORS[mode];

  return getContrast(primary, surface) < MAX_BRIGHT_CONTRAST
    ? text
    : findReadableShade(
        primary,
        [surface, background],
        MIN_ACCENT_CONTRAST[mode],
      );
};

const deriveAccentTint = ({ primary, accent }, mode) => {
  const { surface, textMuted } = NEUTRAL_COLORS[mode];
  const isBright = getContrast(primary, surface) < MAX_BRIGHT_CONTRAST;
  // The tint of a very dark colour looks grey, so a mid shade of it is tinted.
  const source =
    mode === 'dark'
      ? accent
      : findReadableShade(primary, [BLACK], MID_SHADE_CONTRAST);
  const tint = blendColors(
    source,
    surface,
    isBright ? BRIGHT_TINT_OPACITY : TINT_OPACITY,
  );

  return findReadableShade(tint, [accent, textMuted]);
};

const deriveControlColors = (brand, mode) => {
  const { surface, text, error } = NEUTRAL_COLORS[mode];
  const getFill = color =>
    findReadableShade(color, [surface], MIN_FILL_CONTRAST[mode]);

  const primary = getFill(chooseControlColor(brand, mode));
  const secondary = getFill(brand.secondaryColor);
  const accent = deriveAccent(primary, mode);

  return {
    primary,
    onPrimary: getTextColorOn(primary),
    secondary,
    onSecondary: getTextColorOn(secondary),
    accent,
    accentTint: deriveAccentTint({ primary, accent }, mode),
    // In a red brand, an input outlined in the accent would look invalid.
    focus: areDistinguishable(accent, error) ? accent : text,
  };
};

/** Each tone (accent, success, warning, error, textMuted) is readable on a surface and its tint. */
export const deriveColors = (brand, mode) => {
  const neutrals = NEUTRAL_COLORS[mode];
  const getTint = color => blendColors(color, neutrals.surface, TINT_OPACITY);

  return {
    ...neutrals,
    ...deriveHeaderColors(brand.primaryColor, neutrals),
    ...deriveControlColors(brand, mode),
    onError: getTextColorOn(neutrals.error),
    successTint: getTint(neutrals.success),
    warningTint: getTint(neutrals.warning),
    errorTint: getTint(neutrals.error),
    textMutedTint: getTint(neutrals.textMuted),
    backdrop: BLACK,
  };
};
