import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

type FontWeight = keyof typeof FONT_FAMILIES;

const SUN_MODE_WEIGHTS: Record<FontWeight, FontWeight> = {
  regular: 'bold',
  semiBold: 'bold',
  bold: 'extraBold',
  extraBold: 'extraBold',
};

export function createTextStyles(isSunMode: boolean) {
  function createTextStyle(size: number, weight: FontWeight): TextStyle {
    const fontSize = isSunMode ? size + 1 : size;
    return {
      fontSize,
      lineHeight: Math.round(fontSize * 1.32),
      fontFamily: FONT_FAMILIES[isSunMode ? SUN_MODE_WEIGHTS[weight] : weight],
      fontVariant: ['tabular-nums'],
    };
  }

  return {
    display: createTextStyle(27, 'extraBold'),
    title: createTextStyle(21, 'extraBold'),
    heading: createTextStyle(18, 'extraBold'),
    bodyStrong: createTextStyle(16, 'bold'),
    body: createTextStyle(15, 'regular'),
    label: createTextStyle(14, 'bold'),
    caption: createTextStyle(13, 'regular'),
    captionStrong: createTextStyle(13, 'bold'),
    small: createTextStyle(12, 'semiBold'),
  };
}

export type TextVariant = keyof ReturnType<typeof createTextStyles>;
