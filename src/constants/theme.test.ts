import { colors, tones, type ColorName } from './theme';

function getLuminance(name: ColorName): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(colors[name].slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

test.each<[ColorName, ColorName]>([
  ...Object.values(tones).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
  ['textSecondary', 'page'],
  ['textSecondary', 'brandTint'],
  ['textSecondary', 'surfaceMuted'],
  ['link', 'brandTint'],
  ['onAccent', 'accent'],
  ['onAccent', 'accentPressed'],
  ['onDark', 'critical'],
  ['onDarkSecondary', 'brand'],
  ['accentOnDark', 'brand'],
])('%s text on %s has a contrast of at least 4.5', (foreground, background) => {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);

  expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
});
