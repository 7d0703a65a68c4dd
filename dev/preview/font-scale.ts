import { StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => unknown;
}

/** Imitates the phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) => {
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      if (!fontSize || props.allowFontScaling === false) return renderUnscaled(props, ref);

      const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
      const scaledFont = {
        fontSize: fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return renderUnscaled({ ...props, style: [props.style, scaledFont] }, ref);
    };
  }
}
