import type { ReactNode } from "react";
import { KeyboardAvoidingView, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** For content that ends with bottom-inset padding, which the keyboard may cover. */
export function KeyboardAvoidingArea(props: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}
