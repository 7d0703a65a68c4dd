import type { AccessibilityProps } from 'react-native';

export interface ScreenReaderAction {
  label: string;
  onActivate: () => void;
}

/** Returns the props that offer `actions` to screen readers, as alternatives to gestures. */
export function getScreenReaderActionProps(actions: ScreenReaderAction[]): Pick<
  AccessibilityProps,
  'accessibilityActions'
> & {
  onAccessibilityAction: (event: { nativeEvent: { actionName: string } }) => void;
} {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onActivate(),
  };
}
