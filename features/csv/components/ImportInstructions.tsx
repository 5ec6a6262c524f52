import type { ReactNode } from "react";

import { Footnote } from "@/shared/components/Footnote";
import { MessageCard } from "@/shared/components/MessageCard";
import { RowGroup } from "@/shared/components/RowGroup";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { ValueRow } from "@/shared/components/ValueRow";

export function ImportInstructions(): ReactNode {
  return (
    <ScreenContent>
      <MessageCard
        icon="download-outline"
        title="Bring your history"
        message="Choose a CSV file from Fallow or from your own spreadsheet. You'll see a preview before anything is added."
      />
      <SectionHeader title="Columns it needs" detail="Example" />
      <RowGroup>
        <ValueRow label="Device" value="Pump or CGM" />
        <ValueRow label="Site" value="Left upper abdomen" />
        <ValueRow label="Placed" value="2026-12-28 08:30" />
      </RowGroup>
      <Footnote text="Removed and Note columns are optional. Placements that are already in your journal are skipped." />
    </ScreenContent>
  );
}
