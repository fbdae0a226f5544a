import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const MIN_FITTED_FONT_SIZE = 4;

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  if (!allowFontScaling || fontSize === undefined) return props;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [style, scaledStyle] };
}

function fitFontSize(element: HTMLElement, { style }: TextProps): void {
  const { fontSize = 0 } = StyleSheet.flatten([style]);
  // scrollWidth is rounded, and an overflow of less than a pixel would draw an ellipsis.
  element.style.textOverflow = 'clip';
  for (let size = fontSize; size >= MIN_FITTED_FONT_SIZE; size -= 0.5) {
    element.style.fontSize = `${size}px`;
    if (element.scrollWidth <= element.clientWidth) return;
  }
}

function createScaledRenderer(render: RenderFunction, fontScale: number): RenderFunction {
  return function useScaledRender(props, ref) {
    const id = useId();
    const scaledProps = scaleTextProps({ ...props, id }, fontScale);
    useLayoutEffect(() => {
      const element = document.getElementById(id);
      if (element && props.adjustsFontSizeToFit) fitFontSize(element, scaledProps);
    });
    return render(scaledProps, ref);
  };
}

/**
 * Approximates a phone's font size setting. react-native-web reports a `fontScale` of 1, and ignores
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  // react-native-web defines both with forwardRef, which React Native's types do not show.
  for (const component of [Text, TextInput] as unknown as { render: RenderFunction }[]) {
    component.render = createScaledRenderer(component.render, fontScale);
  }
}
