import { type ReactNode, useState } from "react";

import { ActionButton } from "@/shared/components/ActionButton";
import { Dialog } from "@/shared/components/Dialog";
import { useAutoSave } from "@/shared/hooks/use-auto-save";
import { addDuration, DAY_MS, getCurrentInstant } from "@/shared/utils/instant";
import { formatCount } from "@/shared/utils/text-format";

import { setSitePause } from "../api/set-site-pause";
import type { Site } from "../sites.types";

type PauseToggle = {
  /** Resumes a paused site, or opens `pauseDialog`. */
  togglePause: () => void;
  pauseDialog: ReactNode;
};

const PAUSE_WEEK_COUNTS = [1, 2, 4];
const WEEK_MS = 7 * DAY_MS;

export function usePauseToggle(site: Site, isPaused: boolean): PauseToggle {
  const saveChange = useAutoSave();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function togglePause(): void {
    if (isPaused) void saveChange((database) => setSitePause(database, site.id, null));
    else setIsDialogOpen(true);
  }

  function pauseSite(weekCount: number): void {
    setIsDialogOpen(false);
    const pausedUntil = addDuration(getCurrentInstant(), weekCount * WEEK_MS);
    void saveChange((database) => setSitePause(database, site.id, pausedUntil));
  }

  const pauseDialog = isDialogOpen && (
    <Dialog
      title="Pause for how long?"
      message={`${site.label} won't be suggested for your pump or CGM until the pause ends. You can still log it.`}
      onCancel={() => setIsDialogOpen(false)}
    >
      {PAUSE_WEEK_COUNTS.map((weekCount) => (
        <ActionButton
          key={weekCount}
          label={formatCount(weekCount, "week")}
          onPress={() => pauseSite(weekCount)}
        />
      ))}
    </Dialog>
  );

  return { togglePause, pauseDialog };
}
