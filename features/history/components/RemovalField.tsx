import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TimeField } from "@/features/placements/components/TimeField";
import type { Placement } from "@/features/placements/placements.types";
import { alignPickedTime } from "@/features/placements/placements.utils";
import { AppText } from "@/shared/components/AppText";
import { SpacedRow } from "@/shared/components/SpacedRow";
import { TextButton } from "@/shared/components/TextButton";
import { SPACING } from "@/shared/constants/theme";
import { getCurrentInstant, type Instant } from "@/shared/utils/instant";

type Props = {
  draft: Placement;
  error: string | undefined;
  onChange: (manualRemovedAt: Instant | null) => void;
};

export function RemovalField({ draft, error, onChange }: Props): ReactNode {
  if (draft.manualRemovedAt !== null) {
    return (
      <View>
        <TimeField
          label="Removed"
          value={draft.manualRemovedAt}
          error={error}
          onChange={(pickedTime) => onChange(alignPickedTime(pickedTime, draft.placedAt))}
        />
        <TextButton label="Clear removal time" onPress={() => onChange(null)} style={styles.clearButton} />
      </View>
    );
  }

  function setInitialRemovalTime(): void {
    const removedAt = draft.removedAt ?? getCurrentInstant();
    onChange(removedAt < draft.placedAt ? draft.placedAt : removedAt);
  }

  const isCurrent = draft.removedAt === null;
  return (
    <SpacedRow>
      <View>
        <AppText variant="label">Removed</AppText>
        <AppText variant="caption" color="textSecondary">
          {isCurrent ? "Not yet" : "At the next change"}
        </AppText>
      </View>
      <TextButton
        label={isCurrent ? "Mark as removed" : "Set removal time"}
        onPress={setInitialRemovalTime}
      />
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: "flex-end", marginBottom: -SPACING.lg },
});
