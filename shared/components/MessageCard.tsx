import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/shared/constants/theme";

import { Card } from "./Card";
import { MessageHeader, type MessageHeaderProps } from "./MessageHeader";

export function MessageCard(props: MessageHeaderProps): ReactNode {
  return (
    <Card style={styles.card}>
      <MessageHeader {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xxl },
});
