import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

/** What `forwardRef` returns, and so what `Text` and `TextInput` are in react-native-web. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  if (props.allowFontScaling === false) return {};
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/**
 * Emulates the phone's text size setting, which react-native-web ignores: `useWindowDimensions`
 * reports `fontScale`, and text grows by it, up to its `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale: number): void {
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}
