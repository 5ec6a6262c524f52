import type { ReactNode } from "react";

import { NotFoundMessage } from "./NotFoundMessage";
import { Screen } from "./Screen";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <NotFoundMessage title="Page not found" message="That link doesn't lead anywhere in Fallow." />
    </Screen>
  );
}
