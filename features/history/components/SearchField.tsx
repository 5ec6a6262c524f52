import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppTextInput } from "@/shared/components/AppTextInput";
import { Card } from "@/shared/components/Card";
import { Icon } from "@/shared/components/Icon";
import { IconButton } from "@/shared/components/IconButton";
import { RADII, SIZES, SPACING } from "@/shared/constants/theme";

type Props = { value: string; onChange: (searchText: string) => void };

const LABEL = "Search sites and notes";
const MAX_SEARCH_LENGTH = 100;

export function SearchField({ value, onChange }: Props): ReactNode {
  return (
    <Card style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppTextInput
        label={LABEL}
        placeholder={LABEL}
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={20}
          color="textSecondary"
          onPress={() => onChange("")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.control,
    paddingVertical: 0,
    paddingRight: 0,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget + 2, paddingVertical: SPACING.sm },
});
