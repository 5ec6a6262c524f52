import { type ReactNode, useDeferredValue } from "react";

type Props = { children: ReactNode };

/** For content below the first screenful: it renders after the visible content has been displayed. */
export function DeferredContent({ children }: Props): ReactNode {
  return useDeferredValue(children, null);
}
