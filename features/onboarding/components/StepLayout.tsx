import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { ScreenFooter } from "@/shared/components/ScreenFooter";
import { SPACING } from "@/shared/constants/theme";
import { useAnnouncement } from "@/shared/hooks/use-announcement";

type Props = { title: string; description: string; actions: ReactNode; children: ReactNode };

export function StepLayout({ title, description, actions, children }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <>
      <ScreenContent>
        <View style={styles.header}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{description}</AppText>
        </View>
        {children}
      </ScreenContent>
      <ScreenFooter>{actions}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginVertical: SPACING.sm, marginHorizontal: SPACING.xs },
});
