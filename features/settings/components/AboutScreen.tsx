import Constants from "expo-constants";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "@/shared/components/AppLogo";
import { AppText } from "@/shared/components/AppText";
import { InfoCard } from "@/shared/components/InfoCard";
import { MedicalNoticeCard } from "@/shared/components/MedicalNoticeCard";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { StackScreen } from "@/shared/components/StackScreen";
import { SPACING } from "@/shared/constants/theme";

import { BACKUP_STATEMENT, PRIVACY_SUMMARY } from "../privacy-text";

export function AboutScreen(): ReactNode {
  return (
    <StackScreen title="About">
      <ScreenContent>
        <View style={styles.header}>
          <AppLogo size={84} />
          <AppText variant="title" color="accent" style={styles.name}>
            Fallow
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
        <MedicalNoticeCard />
        <InfoCard
          icon="lock-closed"
          title="Private by design"
          message={`${PRIVACY_SUMMARY} Exports and reports go only where you share them. ${BACKUP_STATEMENT}`}
        />
      </ScreenContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", marginVertical: SPACING.xl },
  name: { marginTop: SPACING.sm },
});
