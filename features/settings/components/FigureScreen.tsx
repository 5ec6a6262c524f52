import type { ReactNode } from "react";

import { setBodyFigure } from "@/features/preferences/api/set-body-figure";
import { usePreferences } from "@/features/preferences/components/PreferencesProvider";
import { FigurePicker } from "@/features/sites/components/FigurePicker";
import { Footnote } from "@/shared/components/Footnote";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { StackScreen } from "@/shared/components/StackScreen";
import { useAutoSave } from "@/shared/hooks/use-auto-save";

export function FigureScreen(): ReactNode {
  const { bodyFigureId } = usePreferences();
  const saveChange = useAutoSave();
  return (
    <StackScreen title="Body figure">
      <ScreenContent>
        <FigurePicker
          value={bodyFigureId}
          onChange={(figureId) => saveChange((database) => setBodyFigure(database, figureId))}
        />
        <Footnote text="Changing your figure doesn't affect your history." />
      </ScreenContent>
    </StackScreen>
  );
}
