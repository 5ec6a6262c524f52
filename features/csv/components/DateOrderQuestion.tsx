import type { ReactNode } from "react";

import { ChoiceChips } from "@/shared/components/ChoiceChips";
import { TitledCard } from "@/shared/components/TitledCard";
import { formatInstant } from "@/shared/utils/date-format";

import type { DateOrder } from "../csv.types";
import type { AmbiguousDate } from "../detect-date-order";

type Props = {
  ambiguousDate: AmbiguousDate;
  value: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
};

export function DateOrderQuestion({
  ambiguousDate: { text, dayFirst, monthFirst },
  value,
  onChange,
}: Props): ReactNode {
  const options = [
    { value: "dayFirst", label: `Day first: ${formatInstant(dayFirst, "date")}` },
    { value: "monthFirst", label: `Month first: ${formatInstant(monthFirst, "date")}` },
  ] as const;
  return (
    <TitledCard
      title={`Which date is “${text}”?`}
      description="The dates in this file can be read two ways. Your answer applies to all of them."
    >
      <ChoiceChips label="Date order" options={options} value={value} onChange={onChange} />
    </TitledCard>
  );
}
