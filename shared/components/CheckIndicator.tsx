import type { ReactNode } from "react";

import { Icon } from "./Icon";

type Props = { state: boolean | "mixed" };

const SIZE = 26;

export function CheckIndicator({ state }: Props): ReactNode {
  if (state === "mixed") return <Icon name="remove-circle" size={SIZE} />;
  if (state) return <Icon name="checkmark-circle" size={SIZE} />;
  return <Icon name="ellipse-outline" size={SIZE} color="textSecondary" />;
}
