import fc from 'fast-check';
import { buildTheme } from './buildTheme';
import { CHART_COLOR_COUNT, MIN_SERIES_CONTRAST } from './chartColors';
import { areDistinguishable, getContrast } from './contrast';

const EXTREME_COLORS = ['#FFFFFF', '#000000', '#FFFF00', '#777777', '#FF0000'];
const TONES = ['accent', 'success', 'warning', 'error', 'textMuted'];

// Each text role, with the roles that it is drawn on.
const BACKGROUNDS_BY_TEXT_ROLE = {
  ...Object.fromEntries(
    TONES.map(tone => [tone, ['surface', 'background', `${tone}Tint`]]),
  ),
  text: ['surface', 'background', ...TONES.map(tone => `${tone}Tint`)],
  textMuted: ['surface', 'background', 'textMutedTint', 'accentTint'],
  onBrand: ['brand', 'brandGradientEnd'],
  onBrandMuted: ['brand', 'brandGradientEnd'],
  onPrimary: ['primary'],
  onSecondary: ['secondary'],
  onError: ['error'],
  onInverseSurface: ['inverseSurface'],
  onLogoBackground: ['logoBackground'],
};

const colorArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom(...EXTREME_COLORS) },
  {
    weight: 6,
    arbitrary: fc
      .noBias(fc.integer({ min: 0, max: 0xffffff }))
      .map(value => `#${value.toString(16).padStart(6, '0')}`),
  },
);
const brandArbitrary = fc.record({
  primaryColor: colorArbitrary,
  secondaryColor: colorArbitrary,
});

describe.each(['light', 'dark'])('in %s mode', mode => {
  const assertForAnyBrand = checkTheme =>
    fc.assert(
      fc.property(brandArbitrary, brand => checkTheme(buildTheme(brand, mode))),
      { numRuns: 500 },
    );

  test('text has a contrast of 4.5:1 for any colour pair', () => {
    assertForAnyBrand(({ colors }) => {
      const unreadablePairs = Object.entries(BACKGROUNDS_BY_TEXT_ROLE)
        .flatMap(([text, backgrounds]) => backgrounds.map(fill => [text, fill]))
        .filter(
          ([text, fill]) => getContrast(colors[text], colors[fill]) < 4.5,
        );

      expect(unreadablePairs).toEqual([]);
    });
  });

  test('chart colours differ from each other for any colour pair', () => {
    assertForAnyBrand(({ chartColors }) => {
      const similarColors = chartColors.filter((color, index) =>
        chartColors
          .slice(0, index)
          .some(other => !areDistinguishable(color, other)),
      );

      expect(chartColors).toHaveLength(CHART_COLOR_COUNT);
      expect(similarColors).toEqual([]);
    });
  });

  test('chart colours show on the surface for any colour pair', () => {
    assertForAnyBrand(({ chartColors, colors }) => {
      const contrasts = chartColors.map(color =>
        getContrast(color, colors.surface),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(
        MIN_SERIES_CONTRAST[mode],
      );
    });
  });
});

test.each([
  ['#FFFFFF', 'light'],
  ['#000000', 'dark'],
])(
  'fills controls with the secondary colour for %s in %s mode',
  (primaryColor, mode) => {
    const { colors } = buildTheme(
      { primaryColor, secondaryColor: '#dc3545' },
      mode,
    );

    expect(colors).toMatchObject({ brand: primaryColor, primary: '#dc3545' });
  },
);

test.each([
  ['#14284B', 'light-content'],
  ['#FFD23F', 'dark-content'],
])('sets the status bar on %s to %s', (primaryColor, expectedStyle) => {
  const theme = buildTheme({ primaryColor, secondaryColor: '#dc3545' }, 'dark');

  expect(theme.statusBarStyle).toBe(expectedStyle);
});

test.each(['light', 'dark'])(
  'a red brand does not outline focus like an error in %s mode',
  mode => {
    const { colors } = buildTheme(
      { primaryColor: '#C8102E', secondaryColor: '#F2A516' },
      mode,
    );

    expect(areDistinguishable(colors.focus, colors.error)).toBe(true);
  },
);

test('keeps teal out of the first five chart colours of a green brand', () => {
  const { chartColors } = buildTheme(
    { primaryColor: '#0F6B57', secondaryColor: '#F08A4B' },
    'dark',
  );

  expect(chartColors.slice(0, 5)).not.toContain('#1fa89a');
});
