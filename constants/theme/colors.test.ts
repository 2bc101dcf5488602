import { darkTheme, lightTheme, type ColorName } from './index';

const TEXT_CONTRAST = 4.5;
const LARGE_TEXT_CONTRAST = 3;

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colours. */
function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_FILLS: ColorName[] = ['background', 'surface', 'surfaceMuted', 'tint'];

const FILLS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', PAGE_FILLS],
  ['secondaryText', PAGE_FILLS],
  ['link', PAGE_FILLS],
  ['success', ['background', 'surface', 'successTint']],
  ['warning', ['background', 'surface', 'warningTint']],
  ['error', ['background', 'surface', 'errorTint']],
  ['onPrimary', ['primary', 'danger', 'ready']],
  ['onAccent', ['accent', 'progressOnPrimary']],
  ['onInverse', ['inverseSurface']],
  ['onInverseSecondary', ['inverseSurface']],
  ['inverseLink', ['inverseSurface']],
  ['onContrastSurface', ['contrastSurface']],
  ['qrForeground', ['qrBackground']],
];

const TEXT_PAIRS = FILLS_BY_TEXT_COLOR.flatMap(([text, fills]) =>
  fills.map((fill) => ({ text, fill })),
);

test('the contrast ratio of black on white is 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_themeName, { colors, gradients }) => {
  test.each(TEXT_PAIRS)('$text on $fill meets the text contrast', ({ text, fill }) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test.each([...gradients.brand, ...gradients.ready, ...gradients.staff, gradients.gift[0]])(
    'onPrimary on gradient stop %s meets the text contrast',
    (stop) => {
      expect(getContrastRatio(colors.onPrimary, stop)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
    },
  );

  test.each([colors.headerCircle, gradients.gift[1]])(
    'onPrimary on decorative fill %s meets the large text contrast',
    (fill) => {
      expect(getContrastRatio(colors.onPrimary, fill)).toBeGreaterThanOrEqual(LARGE_TEXT_CONTRAST);
    },
  );
});
