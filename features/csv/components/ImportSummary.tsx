import type { ReactNode } from "react";

import { Card } from "@/shared/components/Card";
import { Divider } from "@/shared/components/Divider";
import { InlineMessage } from "@/shared/components/InlineMessage";
import { MetricRow } from "@/shared/components/MetricRow";
import { formatInstant } from "@/shared/utils/date-format";
import { formatCount, formatNumber } from "@/shared/utils/text-format";

import type { ImportPlan, ImportRow } from "../csv.types";

type Props = { plan: ImportPlan; ignoredTitles: string[] };

function describeNewRows(rows: ImportRow[]): string {
  const times = rows.map(({ placedAt }) => placedAt).sort();
  const first = times.at(0);
  const last = times.at(-1);
  if (!first || !last) return "There is nothing new to import.";
  const dates = new Set([formatInstant(first, "date"), formatInstant(last, "date")]);
  return `New placements: ${[...dates].join(" to ")}`;
}

export function ImportSummary({ plan, ignoredTitles }: Props): ReactNode {
  const { newRows, presentRowNumbers, unmappedRowCount, errors } = plan;
  const metrics = [
    { label: "New", value: formatNumber(newRows.length) },
    { label: "Already present", value: formatNumber(presentRowNumbers.length) },
    { label: "Unreadable", value: formatNumber(errors.length) },
  ];
  return (
    <Card>
      <MetricRow metrics={metrics} />
      <Divider />
      <InlineMessage icon="calendar-outline" message={describeNewRows(newRows)} />
      {unmappedRowCount > 0 && (
        <InlineMessage
          icon="help-circle"
          color="warning"
          message={`Match site names below to add ${formatCount(unmappedRowCount, "more row")}`}
        />
      )}
      {ignoredTitles.length > 0 && (
        <InlineMessage
          icon="information-circle"
          color="warning"
          numberOfLines={4}
          message={`Columns that won't be imported: ${ignoredTitles.join(", ")}`}
        />
      )}
    </Card>
  );
}
