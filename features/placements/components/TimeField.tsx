import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { InlineError } from "@/shared/components/InlineError";
import { SpacedRow } from "@/shared/components/SpacedRow";
import { SIZES, SPACING } from "@/shared/constants/theme";
import { useServices } from "@/shared/services/services-context";
import type { DateTimeFieldProps } from "@/shared/services/services.types";

type Props = DateTimeFieldProps & { error: string | undefined };

export function TimeField({ error, ...fieldProps }: Props): ReactNode {
  const { DateTimeField } = useServices();
  return (
    <View style={styles.field}>
      <SpacedRow style={styles.row}>
        <AppText variant="label">{fieldProps.label}</AppText>
        <DateTimeField {...fieldProps} />
      </SpacedRow>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { minHeight: SIZES.touchTarget },
});
