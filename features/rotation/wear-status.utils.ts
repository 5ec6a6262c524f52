import { getDueAt } from "@/features/placements/placements.utils";
import { clampNumber } from "@/shared/utils/clamp-number";
import { getElapsedMs, HOUR_MS, type Instant } from "@/shared/utils/instant";

import type { WearStatus } from "./rotation.types";

const DUE_SOON_MS = 6 * HOUR_MS;

function getWearState(remainingMs: number): WearStatus["state"] {
  if (remainingMs < 0) return "overdue";
  if (remainingMs <= DUE_SOON_MS) return "dueSoon";
  return "active";
}

export function getWearStatus(placedAt: Instant, wearHours: number, now: Instant): WearStatus {
  const dueAt = getDueAt(placedAt, wearHours);
  const remainingMs = getElapsedMs(now, dueAt);
  const progress = clampNumber(1 - remainingMs / (wearHours * HOUR_MS), { min: 0, max: 1 });
  return { state: getWearState(remainingMs), dueAt, remainingMs, progress };
}
