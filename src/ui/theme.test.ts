import { KIND_COLORS, OVERLAY, creamTheme, mossTheme } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

test('the measure gives WCAG’s published ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', creamTheme.colors, KIND_COLORS.onLight],
  ['dark', mossTheme.colors, KIND_COLORS.onDark],
])('%s theme', (_, c, kinds) => {
  const grounds = [
    c.background,
    c.surface,
    c.surfaceVariant,
    c.elevation.level2,
    c.elevation.level3,
  ];
  const pairs = (inks) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

  test.each([
    ...pairs([c.onSurface, c.onSurfaceVariant]),
    ...[c.primary, c.error].flatMap((ink) => [
      [ink, c.background],
      [ink, c.elevation.level3],
    ]),
    [c.onPrimary, c.primary],
    [c.onPrimaryContainer, c.primaryContainer],
    [c.onSecondaryContainer, c.secondaryContainer],
    [c.onTertiaryContainer, c.tertiaryContainer],
    [c.inverseOnSurface, c.inverseSurface],
  ])('text %s on %s reaches 7:1', (ink, ground) => {
    expect(contrast(ink, ground)).toBeGreaterThanOrEqual(7);
  });

  test.each(pairs([c.outline, ...Object.values(kinds)]))('mark %s on %s reaches 3:1', (a, b) => {
    expect(contrast(a, b)).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  [OVERLAY.text, OVERLAY.fill],
  [OVERLAY.quietText, OVERLAY.fill],
  [OVERLAY.text, OVERLAY.dimFill],
  [OVERLAY.accent, OVERLAY.fill],
  [OVERLAY.onAccent, OVERLAY.accent],
  [OVERLAY.onSelected, OVERLAY.selected],
])('text %s on %s over a picture reaches 7:1', (ink, ground) => {
  expect(contrast(ink, ground)).toBeGreaterThanOrEqual(7);
});
