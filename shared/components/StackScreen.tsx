import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/shared/constants/theme";
import { useCloseScreen } from "@/shared/hooks/use-close-screen";

import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import { IconButton } from "./IconButton";
import { Screen } from "./Screen";
import { useDismissToastOnFocus } from "./ToastHost";

type Props = { title: string; children: ReactNode };

/** A pushed screen with a Back button. Its content shrinks to stay above the keyboard. */
export function StackScreen({ title, children }: Props): ReactNode {
  const closeScreen = useCloseScreen();
  useDismissToastOnFocus();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton label="Back" icon="chevron-back" size={26} onPress={closeScreen} />
        <AppText
          role="heading"
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginHorizontal: SPACING.sm, marginBottom: 6 },
  title: { flex: 1, marginRight: SIZES.touchTarget },
  content: { flex: 1 },
});
