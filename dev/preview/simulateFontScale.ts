import type { ReactElement, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In react-native-web, Text and TextInput are forwardRef components. */
interface TextComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactElement;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a phone's text size setting, which react-native-web lacks. Call it once, before the first render. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  // A resize replaces the dimensions, so each new set is adjusted before any other listener reads it.
  const applyFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
