import { createContext, type ReactNode } from "react";

import { BODY_FIGURES } from "@/features/sites/body-figures";
import type { BodyFigure } from "@/features/sites/sites.types";
import { StartupBoundary } from "@/shared/components/StartupBoundary";
import { useDatabaseQuery } from "@/shared/hooks/use-database-query";
import { useRequiredContext } from "@/shared/hooks/use-required-context";

import { getPreferences } from "../api/get-preferences";
import type { Preferences } from "../preferences.types";

type Props = { children: ReactNode };

const PreferencesContext = createContext<Preferences | null>(null);

export function PreferencesProvider({ children }: Props): ReactNode {
  const query = useDatabaseQuery(getPreferences);
  return (
    <StartupBoundary query={query}>
      {(preferences) => <PreferencesContext value={preferences}>{children}</PreferencesContext>}
    </StartupBoundary>
  );
}

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, "PreferencesProvider");
}

export function useBodyFigure(): BodyFigure {
  return BODY_FIGURES[usePreferences().bodyFigureId];
}
