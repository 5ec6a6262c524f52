import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { deletePlacement } from "@/features/placements/api/delete-placement";
import { updatePlacement } from "@/features/placements/api/update-placement";
import { NoteField } from "@/features/placements/components/NoteField";
import { TimeField } from "@/features/placements/components/TimeField";
import type { Placement } from "@/features/placements/placements.types";
import { alignPickedTime } from "@/features/placements/placements.utils";
import { hasErrors, validatePlacement } from "@/features/placements/placements.validation";
import { getSite } from "@/features/sites/catalogue";
import { ActionButton } from "@/shared/components/ActionButton";
import { AdaptiveRow } from "@/shared/components/AdaptiveRow";
import { Card } from "@/shared/components/Card";
import { Dialog } from "@/shared/components/Dialog";
import { Divider } from "@/shared/components/Divider";
import { InlineError } from "@/shared/components/InlineError";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { ScreenFooter } from "@/shared/components/ScreenFooter";
import { useToast } from "@/shared/components/ToastHost";
import { UnsavedChangesGuard } from "@/shared/components/UnsavedChangesGuard";
import { SAVE_FAILED_MESSAGE } from "@/shared/constants/messages";
import { useCloseScreen } from "@/shared/hooks/use-close-screen";
import { useNow } from "@/shared/hooks/use-now";
import { useScrollToField } from "@/shared/hooks/use-scroll-to-field";
import { useSubmit } from "@/shared/hooks/use-submit";
import { useServices } from "@/shared/services/services-context";
import { formatRelativeDayAndTime } from "@/shared/utils/date-format";
import { hasChangedValues } from "@/shared/utils/has-changed-values";

import { usePlacementDraft } from "../hooks/use-placement-draft";

import { RemovalField } from "./RemovalField";
import { SiteField } from "./SiteField";

type Props = { placement: Placement };

export function EditPlacementForm({ placement }: Props): ReactNode {
  const { database } = useServices();
  const now = useNow();
  const closeScreen = useCloseScreen();
  const { scrollViewRef, handleFieldLayout } = useScrollToField();
  const showToast = useToast();
  const { draft, changes, applyChange } = usePlacementDraft(placement);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const errors = validatePlacement(draft, now, placement);
  const isDirty = hasChangedValues(placement, changes);

  async function closeAfterWrite(write: Promise<void>, message: string): Promise<void> {
    await write;
    closeScreen();
    showToast({ kind: "success", message });
  }

  const update = useSubmit(() =>
    closeAfterWrite(updatePlacement(database, placement.id, changes), "Changes saved"),
  );
  const deletion = useSubmit(() =>
    closeAfterWrite(deletePlacement(database, placement.id), "Placement deleted"),
  );

  return (
    <>
      <ScreenContent ref={scrollViewRef}>
        <SiteField draft={draft} now={now} onChange={(siteId) => applyChange({ siteId })} />
        <Card>
          <TimeField
            label="Placed"
            value={draft.placedAt}
            error={errors.placedAt}
            onChange={(pickedTime) =>
              applyChange({ placedAt: alignPickedTime(pickedTime, placement.placedAt) })
            }
          />
          <Divider />
          <RemovalField
            draft={draft}
            error={errors.manualRemovedAt}
            onChange={(manualRemovedAt) => applyChange({ manualRemovedAt })}
          />
        </Card>
        <View onLayout={handleFieldLayout}>
          <NoteField
            value={draft.note}
            error={errors.note}
            minHeight={150}
            onChange={(note) => applyChange({ note })}
          />
        </View>
      </ScreenContent>
      <ScreenFooter>
        {update.hasFailed && <InlineError message={SAVE_FAILED_MESSAGE} />}
        <AdaptiveRow weights={[1, 1.8]}>
          <ActionButton
            variant="secondaryDanger"
            label="Delete"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
          <ActionButton
            icon="checkmark"
            label="Save"
            disabled={!isDirty || hasErrors(errors)}
            onPress={update.submitForm}
          />
        </AdaptiveRow>
      </ScreenFooter>
      {isDeleteDialogOpen && (
        <Dialog
          isDestructive
          title="Delete this placement?"
          message={`${getSite(placement.siteId).label}, placed ${formatRelativeDayAndTime(placement.placedAt, now)}. This can't be undone.`}
          onCancel={() => setIsDeleteDialogOpen(false)}
        >
          {deletion.hasFailed && <InlineError message="Couldn't delete it. Please try again." />}
          <ActionButton variant="danger" label="Delete placement" onPress={deletion.submitForm} />
        </Dialog>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !update.isSubmitted && !deletion.isSubmitted} />
    </>
  );
}
