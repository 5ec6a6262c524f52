import type { ReactNode } from "react";

import { AppText } from "@/shared/components/AppText";
import { SpacedRow } from "@/shared/components/SpacedRow";

import { SIDE_LABELS } from "../catalogue";

type Props = { centerLabel?: string };

/** The user's left is on the screen's left in both views. */
export function SideLabels({ centerLabel }: Props): ReactNode {
  return (
    <SpacedRow aria-hidden>
      <AppText variant="overline" color="textSecondary" allowFontScaling={false}>
        {SIDE_LABELS.L}
      </AppText>
      {centerLabel !== undefined && (
        <AppText variant="captionStrong" allowFontScaling={false}>
          {centerLabel}
        </AppText>
      )}
      <AppText variant="overline" color="textSecondary" allowFontScaling={false}>
        {SIDE_LABELS.R}
      </AppText>
    </SpacedRow>
  );
}
