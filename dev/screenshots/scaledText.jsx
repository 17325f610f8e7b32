// react-native-web, with the system font scale that it lacks. `setFontScale` stores the value.
import * as Web from 'react-native-web';

export * from 'react-native-web';

const fontScale = Number(globalThis.localStorage.getItem('fontScale') ?? 1);

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  const { fontSize, lineHeight } = Web.StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
}

export function Text(props) {
  return <Web.Text {...props} style={getScaledStyle(props)} />;
}

export function TextInput(props) {
  return <Web.TextInput {...props} style={getScaledStyle(props)} />;
}
TextInput.State = Web.TextInput.State;

export function useWindowDimensions() {
  return { ...Web.useWindowDimensions(), fontScale };
}
