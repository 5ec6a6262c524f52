import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { TitledCard } from "@/shared/components/TitledCard";
import { SPACING } from "@/shared/constants/theme";

import type { ImportPlan, RowError } from "../csv.types";
import { formatRowNumbers } from "../format-row-numbers";

import { ExpandableList } from "./ExpandableList";

type Props = { plan: ImportPlan };

export function ImportRowDetails({ plan: { errors, presentRowNumbers } }: Props): ReactNode {
  return (
    <>
      {errors.length > 0 && (
        <TitledCard
          title="Unreadable rows"
          description="These are left out. You can fix them in the file and import it again."
        >
          <ExpandableList items={errors} renderItem={(error) => <ErrorRow {...error} />} />
        </TitledCard>
      )}
      {presentRowNumbers.length > 0 && (
        <TitledCard
          title="Already present"
          description="Skipped, because your journal has the same device, site and time, or the whole row is a repeat."
        >
          <AppText variant="captionStrong">
            {presentRowNumbers.length === 1 ? "Row" : "Rows"} {formatRowNumbers(presentRowNumbers)}
          </AppText>
        </TitledCard>
      )}
    </>
  );
}

function ErrorRow({ rowNumber, cause }: RowError): ReactNode {
  return (
    <View accessible style={styles.errorRow}>
      <AppText variant="captionStrong" color="danger">
        Row {rowNumber}
      </AppText>
      <AppText variant="caption" numberOfLines={4} style={styles.cause}>
        {cause}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  errorRow: { flexDirection: "row", alignItems: "baseline", gap: SPACING.lg, paddingVertical: SPACING.md },
  cause: { flex: 1 },
});
