import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import { getDueAt } from "@/features/placements/placements.utils";
import type { Track } from "@/features/tracks/tracks.types";
import { TRACK_LABELS } from "@/features/tracks/tracks.utils";
import type { NotificationRequest } from "@/shared/services/notification-scheduler.types";
import { addDuration, compareInstants, getElapsedMs, HOUR_MS, type Instant } from "@/shared/utils/instant";
import { formatCount } from "@/shared/utils/text-format";

export const EVENING_HOUR = 19;
export const NIGHT_START_HOUR = 22;
export const NIGHT_END_HOUR = 7;
export const OVERDUE_DELAY_HOURS = 2;

/** Notifications appear on the lock screen, so their text has no site or note. */
export const REMINDER_BODY = "Tap to choose your next site.";

/** The full hour `hours` on the local calendar day of `day`. */
export function getLocalHourInstant(day: Date | Instant, hours: number): Instant {
  return set(day, { hours, minutes: 0, seconds: 0, milliseconds: 0 }).toISOString();
}

/** The last EVENING_HOUR before a night-time `dueAt`, or null for a daytime one. */
function getEveningBefore(dueAt: Instant): Instant | null {
  const dueDate = new Date(dueAt);
  const dueHour = dueDate.getHours() + dueDate.getMinutes() / 60;
  if (dueHour >= NIGHT_START_HOUR) return getLocalHourInstant(dueDate, EVENING_HOUR);
  if (dueHour <= NIGHT_END_HOUR) return getLocalHourInstant(subDays(dueDate, 1), EVENING_HOUR);
  return null;
}

/** The future notifications of a current placement, earliest first. */
export function getTrackReminders(track: Track, placedAt: Instant, now: Instant): NotificationRequest[] {
  if (!track.enabled || !track.reminderOn) return [];
  const dueAt = getDueAt(placedAt, track.wearHours);
  const leadAt = addDuration(dueAt, -track.reminderLeadHours * HOUR_MS);
  const leadText =
    track.reminderLeadHours === 0 ? "due now" : `due in ${formatCount(track.reminderLeadHours, "hour")}`;
  const reminders = [{ fireAt: leadAt, text: leadText }];

  const eveningAt = track.eveningReminderOn ? getEveningBefore(dueAt) : null;
  if (eveningAt && Math.abs(getElapsedMs(eveningAt, leadAt)) > HOUR_MS) {
    reminders.push({ fireAt: eveningAt, text: "due overnight" });
  }
  if (track.overdueReminderOn) {
    const fireAt = addDuration(dueAt, OVERDUE_DELAY_HOURS * HOUR_MS);
    reminders.push({ fireAt, text: `was due ${OVERDUE_DELAY_HOURS} hours ago` });
  }

  return reminders
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => compareInstants(first.fireAt, second.fireAt))
    .map(({ fireAt, text }) => ({
      trackId: track.id,
      fireAt,
      title: `${TRACK_LABELS[track.id]} site change ${text}`,
      body: REMINDER_BODY,
    }));
}
