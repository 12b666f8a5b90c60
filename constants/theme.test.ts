import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones, avatarColors }: Theme) {
  const textColors = [
    colors.text,
    colors.textSecondary,
    ...Object.values(tones).map((tone) => tone.foreground),
  ];
  return [
    ...textColors.map((foreground) => ({ foreground, background: colors.background })),
    ...textColors.map((foreground) => ({ foreground, background: colors.card })),
    ...Object.values(tones),
    ...avatarColors,
    { foreground: colors.text, background: colors.controlSelected },
    { foreground: colors.textSecondary, background: colors.control },
    { foreground: colors.onBrand, background: colors.buttonFill },
    { foreground: colors.onChromeSecondary, background: colors.chrome },
    { foreground: colors.onChrome, background: colors.chromeRaised },
    { foreground: darkTheme.tones.brand.foreground, background: colors.chromeRaised },
  ];
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps every text pair of the %s theme at WCAG AA contrast', (_, theme) => {
  const failingPairs = listTextPairs(theme).filter(
    ({ foreground, background }) => getContrastRatio(foreground, background) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
