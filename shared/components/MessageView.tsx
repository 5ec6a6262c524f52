import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { MessageHeader, type MessageHeaderProps } from "./MessageHeader";
import { ScreenContent } from "./ScreenContent";

type Props = MessageHeaderProps & { children?: ReactNode };

/** A full-screen empty or error state. `children` are its actions. */
export function MessageView({ children, ...headerProps }: Props): ReactNode {
  return (
    <ScreenContent style={styles.content}>
      <MessageHeader {...headerProps} />
      <View style={styles.actions}>{children}</View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: "center",
    gap: SPACING.xxl,
    paddingHorizontal: 2 * SPACING.xl,
    paddingBottom: 2 * SPACING.xxl,
  },
  actions: { gap: SPACING.md },
});
