import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/shared/components/AppText";
import { SegmentedSwitch } from "@/shared/components/SegmentedSwitch";
import { TextField } from "@/shared/components/TextField";
import { SPACING } from "@/shared/constants/theme";

import { getHandoffUrlError, HANDOFF_PRESETS } from "../handoff.utils";

/** `onChange` receives accepted links only. */
type Props = { url: string; onChange: (url: string) => void };

/** `fallbackUrl` is saved while `text` is refused, so that a partly typed link is never kept. */
type CustomLink = { text: string; fallbackUrl: string };

const OTHER_LINK = "other";

const OPTIONS = [
  ...HANDOFF_PRESETS.map(({ label, url }) => ({ label, value: url })),
  { label: "Other link", value: OTHER_LINK },
];

export function HandoffLinkField({ url, onChange }: Props): ReactNode {
  const [editedLink, setEditedLink] = useState<CustomLink | null>(null);
  // Restored when the user returns to "Other link" from a preset.
  const [previousText, setPreviousText] = useState("");
  const isPreset = HANDOFF_PRESETS.some((preset) => preset.url === url);
  const customLink = editedLink ?? (isPreset ? null : { text: url, fallbackUrl: url });

  function selectOption(value: string): void {
    if (value === OTHER_LINK) {
      editLink(customLink ?? { text: previousText, fallbackUrl: url });
      return;
    }
    if (customLink) setPreviousText(customLink.text);
    setEditedLink(null);
    onChange(value);
  }

  function editLink(link: CustomLink): void {
    setEditedLink(link);
    const typedUrl = link.text.trim();
    const acceptedUrl = getHandoffUrlError(typedUrl) === null ? typedUrl : link.fallbackUrl;
    if (acceptedUrl !== url) onChange(acceptedUrl);
  }

  return (
    <View style={styles.field}>
      <SegmentedSwitch
        isFullWidth
        label="Looping app"
        options={OPTIONS}
        value={customLink ? OTHER_LINK : url}
        onChange={selectOption}
      />
      {customLink && (
        <TextField
          isLabelVisible
          label="Link to open"
          placeholder="myapp://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={customLink.text}
          error={customLink.text === "" ? null : getHandoffUrlError(customLink.text.trim())}
          onChangeText={(text) => editLink({ ...customLink, text })}
        />
      )}
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        Saved link: {url}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingBottom: SPACING.xl },
});
