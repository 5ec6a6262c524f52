import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { SiteStatus } from "@/features/rotation/rotation.types";
import type { Site } from "@/features/sites/sites.types";
import type { Track } from "@/features/tracks/tracks.types";
import { ActionButton } from "@/shared/components/ActionButton";
import { AdaptiveRow } from "@/shared/components/AdaptiveRow";
import { AppText } from "@/shared/components/AppText";
import { SpacedRow } from "@/shared/components/SpacedRow";
import { TextButton } from "@/shared/components/TextButton";
import { SPACING } from "@/shared/constants/theme";

import { SuggestionChip } from "./SuggestionChip";

type Props = { track: Track; suggestions: SiteStatus[]; onPressSite: (site: Site) => void };

export function SuggestionSection({ track, suggestions, onPressSite }: Props): ReactNode {
  const emptyLabel =
    track.enabledSiteIds.length === 0 ? "Choose areas in settings" : "No other sites – add areas in settings";

  function openAreaSettings(): void {
    router.navigate(`/areas/${track.id}`);
  }

  return (
    <>
      <SpacedRow style={styles.header}>
        <AppText role="heading" variant="overline" color="textSecondary">
          Suggested next
        </AppText>
        <TextButton label="Edit areas" onPress={openAreaSettings} />
      </SpacedRow>
      {suggestions.length === 0 ? (
        <ActionButton variant="secondary" label={emptyLabel} onPress={openAreaSettings} />
      ) : (
        <AdaptiveRow>
          {suggestions.map((status, index) => (
            <SuggestionChip
              key={status.site.id}
              status={status}
              rank={index + 1}
              onPress={() => onPressSite(status.site)}
            />
          ))}
        </AdaptiveRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the row 10 pt high in the layout while its button stays 44 pt high.
  header: { zIndex: 1, pointerEvents: "box-none", marginVertical: -17, marginHorizontal: SPACING.xs },
});
