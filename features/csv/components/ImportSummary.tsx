import type { ReactNode } from "react";

import { AppText } from "@/shared/components/AppText";
import { Card } from "@/shared/components/Card";
import { Divider } from "@/shared/components/Divider";
import { MetricRow } from "@/shared/components/MetricRow";
import { formatInstant } from "@/shared/utils/date-format";
import { formatNumber } from "@/shared/utils/text-format";

import type { ImportPlan, ImportRow } from "../csv.types";

type Props = { plan: ImportPlan };

function describeNewRows(rows: ImportRow[]): string {
  const times = rows.map(({ placedAt }) => placedAt).sort();
  const first = times.at(0);
  const last = times.at(-1);
  if (!first || !last) return "There is nothing new to import.";
  const dates = new Set([formatInstant(first, "date"), formatInstant(last, "date")]);
  return `New placements: ${[...dates].join(" to ")}`;
}

export function ImportSummary({ plan: { newRows, presentRowNumbers, errors } }: Props): ReactNode {
  const metrics = [
    { label: "New", value: formatNumber(newRows.length) },
    { label: "Already present", value: formatNumber(presentRowNumbers.length) },
    { label: "Unreadable", value: formatNumber(errors.length) },
  ];
  return (
    <Card>
      <MetricRow metrics={metrics} />
      <Divider />
      <AppText variant="caption" color="textSecondary" align="center">
        {describeNewRows(newRows)}
      </AppText>
    </Card>
  );
}
