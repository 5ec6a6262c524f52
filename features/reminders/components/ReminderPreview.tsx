import type { ReactNode } from "react";

import type { Track } from "@/features/tracks/tracks.types";
import { InlineMessage } from "@/shared/components/InlineMessage";
import { formatInstant, formatRelativeDay } from "@/shared/utils/date-format";
import type { Instant } from "@/shared/utils/instant";

import { getTrackReminders } from "../reminders.utils";

import { useReminderPermission } from "./RemindersProvider";

type Props = { track: Track; placedAt: Instant; now: Instant };

/** Says when the first reminder of a new current placement will fire. */
export function ReminderPreview({ track, placedAt, now }: Props): ReactNode {
  const { permission } = useReminderPermission();
  if (!track.reminderOn || permission !== "granted") {
    return <InlineMessage icon="notifications-off-outline" message="Reminders are off" />;
  }
  const [reminder] = getTrackReminders(track, placedAt, now);
  if (!reminder) {
    return (
      <InlineMessage icon="notifications-off-outline" message="The time for a reminder has already passed" />
    );
  }
  const message = `We'll remind you ${formatRelativeDay(reminder.fireAt, now)} at ${formatInstant(reminder.fireAt, "time")}`;
  return <InlineMessage icon="notifications-outline" message={message} />;
}
