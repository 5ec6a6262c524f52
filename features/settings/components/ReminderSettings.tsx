import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PermissionPrompt } from "@/features/reminders/components/PermissionPrompt";
import {
  EVENING_HOUR,
  getLocalHourInstant,
  NIGHT_END_HOUR,
  NIGHT_START_HOUR,
  OVERDUE_DELAY_HOURS,
} from "@/features/reminders/reminders.utils";
import { LEAD_HOURS_RANGE } from "@/features/tracks/tracks.schema";
import { InlineError } from "@/shared/components/InlineError";
import { RowGroup } from "@/shared/components/RowGroup";
import { SwitchRow } from "@/shared/components/SwitchRow";
import { RADII, SIZES, SPACING } from "@/shared/constants/theme";
import { formatInstant } from "@/shared/utils/date-format";
import { getCurrentInstant } from "@/shared/utils/instant";
import { formatCount } from "@/shared/utils/text-format";

import type { TrackEditor } from "../hooks/use-track-editor";

import { SliderRow } from "./SliderRow";

function formatLeadHours(leadHours: number): string {
  return leadHours === 0 ? "When it's due" : `${formatCount(leadHours, "hour")} before`;
}

function formatHour(hour: number): string {
  return formatInstant(getLocalHourInstant(getCurrentInstant(), hour), "time");
}

export function ReminderSettings({ track, changeTrack }: TrackEditor): ReactNode {
  const nightHours = `${formatHour(NIGHT_START_HOUR)} and ${formatHour(NIGHT_END_HOUR)}`;
  return (
    <RowGroup>
      <View>
        <SwitchRow
          label="Remind me to change"
          value={track.reminderOn}
          onChange={(reminderOn) => changeTrack({ reminderOn })}
        />
        <PermissionPrompt track={track} style={styles.permissionPrompt} />
      </View>
      {track.reminderOn && (
        <SliderRow
          label="Lead time"
          range={LEAD_HOURS_RANGE}
          value={track.reminderLeadHours}
          formatValue={formatLeadHours}
          onChange={(reminderLeadHours) => changeTrack({ reminderLeadHours })}
        >
          {track.reminderLeadHours >= track.wearHours && (
            <InlineError message="Choose less than the wear length to get this reminder" />
          )}
        </SliderRow>
      )}
      {track.reminderOn && (
        <SwitchRow
          label="Evening heads-up"
          description={`At ${formatHour(EVENING_HOUR)}, when a change is due between ${nightHours}`}
          value={track.eveningReminderOn}
          onChange={(eveningReminderOn) => changeTrack({ eveningReminderOn })}
        />
      )}
      {track.reminderOn && (
        <SwitchRow
          label="Remind me again if overdue"
          description={`${OVERDUE_DELAY_HOURS} hours after the change was due`}
          value={track.overdueReminderOn}
          onChange={(overdueReminderOn) => changeTrack({ overdueReminderOn })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  permissionPrompt: { minHeight: SIZES.touchTarget, marginBottom: SPACING.lg, borderRadius: RADII.control },
});
