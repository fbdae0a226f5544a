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
const FITTED_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.5 };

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
  const isLarge = variant === 'score' || variant === 'screenTitle';
  return (
    <NativeText
      allowFontScaling={allowsFontScaling}
      maxFontSizeMultiplier={isLarge ? CONSTRAINED_FONT_SCALE : MAX_FONT_SCALE}
      {...(isFitted && FITTED_PROPS)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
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
