import { createContext, type ReactElement, type ReactNode, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorToken, useThemeColors } from '../../styles/colors';
import {
  CONSTRAINED_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '../../styles/typography';

const WEIGHT_STYLES = {
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  black: { fontWeight: '900' },
} satisfies Record<string, TextStyle>;

const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };
const FITTED_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };
/** The line height of the system fonts, as a multiple of the font size. */
const NATURAL_LINE_HEIGHT = 1.18;
/** As in the platforms' own type scales, large text grows less than small text. */
const MAX_SCALED_FONT_SIZE = 34;

function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize;
  return Math.min(Math.max(scale, CONSTRAINED_FONT_SCALE), MAX_FONT_SCALE);
}

/**
 * Padding replaces `lineHeight`, which React Native does not shrink with the font. In a frame that
 * is rounded to just under that height no size fits, and the text is drawn at 4 points.
 */
function getFittedStyle(variant: TextVariant): TextStyle {
  const { lineHeight, ...style } = TYPOGRAPHY[variant];
  const paddingVertical = Math.max(lineHeight - style.fontSize * NATURAL_LINE_HEIGHT, 0) / 2;
  return { ...style, paddingVertical, includeFontPadding: false };
}

/** False inside a view that is captured as an image, which must not depend on the font size. */
export const FontScalingContext = createContext(true);

interface TextSpanProps {
  color?: ColorToken;
  weight?: keyof typeof WEIGHT_STYLES;
  children?: ReactNode;
}

interface TextProps extends NativeTextProps, TextSpanProps {
  variant?: TextVariant;
  /** Keeps the text on one line and shrinks it to fit. */
  isFitted?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isFitted = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const allowsFontScaling = use(FontScalingContext);
  return (
    <NativeText
      allowFontScaling={allowsFontScaling}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...(isFitted && FITTED_PROPS)}
      {...textProps}
      style={[
        isFitted ? getFittedStyle(variant) : TYPOGRAPHY[variant],
        TABULAR_NUMERALS,
        { color: colors[color] },
        weight && WEIGHT_STYLES[weight],
        style,
      ]}
    />
  );
}

/** A run inside a `Text`, which inherits whatever it does not set. */
export function TextSpan({ color, weight, children }: TextSpanProps): ReactElement {
  const colors = useThemeColors();
  const allowsFontScaling = use(FontScalingContext);
  return (
    <NativeText
      allowFontScaling={allowsFontScaling}
      style={[color && { color: colors[color] }, weight && WEIGHT_STYLES[weight]]}
    >
      {children}
    </NativeText>
  );
}
