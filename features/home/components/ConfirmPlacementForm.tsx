import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { createPlacement } from "@/features/placements/api/create-placement";
import { NoteField } from "@/features/placements/components/NoteField";
import { TimeField } from "@/features/placements/components/TimeField";
import type { StoredPlacement } from "@/features/placements/placements.types";
import { alignPickedTime } from "@/features/placements/placements.utils";
import { hasErrors, validatePlacement } from "@/features/placements/placements.validation";
import { ReminderPreview } from "@/features/reminders/components/ReminderPreview";
import { useRotationSnapshot } from "@/features/rotation/components/RotationProvider";
import { SitePauseLink } from "@/features/sites/components/SitePauseLink";
import { getPauseEnd } from "@/features/sites/site-pauses.utils";
import type { Site } from "@/features/sites/sites.types";
import type { Track } from "@/features/tracks/tracks.types";
import { ActionButton } from "@/shared/components/ActionButton";
import { AdaptiveRow } from "@/shared/components/AdaptiveRow";
import { Divider } from "@/shared/components/Divider";
import { InlineError } from "@/shared/components/InlineError";
import { InlineMessage } from "@/shared/components/InlineMessage";
import { QueryBoundary } from "@/shared/components/QueryBoundary";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { ScreenFooter } from "@/shared/components/ScreenFooter";
import { UnsavedChangesGuard } from "@/shared/components/UnsavedChangesGuard";
import { SAVE_FAILED_MESSAGE } from "@/shared/constants/messages";
import { SPACING } from "@/shared/constants/theme";
import { useNow } from "@/shared/hooks/use-now";
import { useScrollToField } from "@/shared/hooks/use-scroll-to-field";
import { useSubmit } from "@/shared/hooks/use-submit";
import { useServices } from "@/shared/services/services-context";
import { getCurrentInstant, type Instant } from "@/shared/utils/instant";

import { SiteContextSummary } from "./SiteContextSummary";

type Props = {
  track: Track;
  site: Site;
  onSaved: (placement: StoredPlacement) => void;
  onCancel: () => void;
};

const BACKDATED_MESSAGE =
  "This is before your latest placement, so it goes into History and won't be your current site.";

export function ConfirmPlacementForm({ track, site, onSaved, onCancel }: Props): ReactNode {
  const { database } = useServices();
  const now = useNow();
  const { scrollViewRef, handleFieldLayout } = useScrollToField();
  const query = useRotationSnapshot(track.id);
  // Null means the moment of pressing Confirm.
  const [pickedTime, setPickedTime] = useState<Instant | null>(null);
  const [note, setNote] = useState("");
  const placedAt = pickedTime ?? now;
  const errors = validatePlacement({ placedAt, manualRemovedAt: null, note }, now);

  const { isSubmitted, hasFailed, submitForm } = useSubmit(async () => {
    const input = { trackId: track.id, siteId: site.id, placedAt: pickedTime ?? getCurrentInstant(), note };
    onSaved(await createPlacement(database, input));
  });

  return (
    <QueryBoundary query={query}>
      {(snapshot) => (
        <>
          <ScreenContent ref={scrollViewRef} style={styles.content}>
            <SiteContextSummary site={site} snapshot={snapshot} now={now} />
            <Divider />
            <TimeField
              label="Placed"
              value={placedAt}
              error={errors.placedAt}
              onChange={(time) => setPickedTime(alignPickedTime(time, snapshot.latestPlacement?.placedAt))}
            />
            <View onLayout={handleFieldLayout}>
              <NoteField value={note} error={errors.note} minHeight={54} onChange={setNote} />
            </View>
            {snapshot.latestPlacement && placedAt < snapshot.latestPlacement.placedAt ? (
              <InlineMessage icon="time-outline" message={BACKDATED_MESSAGE} />
            ) : (
              !errors.placedAt && <ReminderPreview track={track} placedAt={placedAt} now={now} />
            )}
            <SitePauseLink site={site} pausedUntil={getPauseEnd(snapshot.pauses, site.id, now)} />
          </ScreenContent>
          <ScreenFooter>
            {hasFailed && <InlineError message={SAVE_FAILED_MESSAGE} />}
            <AdaptiveRow weights={[1, 1.8]}>
              <ActionButton variant="secondary" label="Cancel" onPress={onCancel} />
              <ActionButton
                icon="checkmark"
                label="Confirm"
                disabled={hasErrors(errors)}
                onPress={submitForm}
              />
            </AdaptiveRow>
          </ScreenFooter>
          <UnsavedChangesGuard hasUnsavedChanges={note.trim() !== "" && !isSubmitted} />
        </>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
