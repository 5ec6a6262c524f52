import { type ReactNode, useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { usePreferences } from "@/features/preferences/components/PreferencesProvider";
import { FigurePicker } from "@/features/sites/components/FigurePicker";
import { ActionButton } from "@/shared/components/ActionButton";
import { Screen } from "@/shared/components/Screen";
import { getCurrentInstant } from "@/shared/utils/instant";

import type { OnboardingAnswers } from "../onboarding.types";

import { DevicesStep } from "./DevicesStep";
import { NoticeStep } from "./NoticeStep";
import { RemindersStep } from "./RemindersStep";
import { StepLayout } from "./StepLayout";
import { StepProgress } from "./StepProgress";

const STEPS = ["notice", "devices", "figure", "reminders"] as const;

/** The steps are states of one route, so that no link can skip the notice. */
export function OnboardingScreen(): ReactNode {
  const preferences = usePreferences();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<OnboardingAnswers>({
    disclaimerAcceptedAt: null,
    pump: {},
    cgm: {},
  });
  const step = STEPS[stepIndex];

  useEffect(() => {
    if (Platform.OS !== "android" || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function updateAnswers(changes: Partial<OnboardingAnswers>): void {
    setAnswers((previous) => ({ ...previous, ...changes }));
  }

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  function acceptNotice(): void {
    updateAnswers({ disclaimerAcceptedAt: getCurrentInstant() });
    showNextStep();
  }

  return (
    <Screen>
      <StepProgress
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={() => setStepIndex(stepIndex - 1)}
      />
      {step === "notice" && <NoticeStep onAccept={acceptNotice} />}
      {step === "devices" && (
        <DevicesStep answers={answers} onChange={updateAnswers} onContinue={showNextStep} />
      )}
      {step === "figure" && (
        <StepLayout
          title="Pick your figure"
          description="Choose the one that feels most like you. You can change it any time."
          actions={<ActionButton label="Continue" onPress={showNextStep} />}
        >
          <FigurePicker
            value={answers.bodyFigureId ?? preferences.bodyFigureId}
            onChange={(bodyFigureId) => updateAnswers({ bodyFigureId })}
          />
        </StepLayout>
      )}
      {step === "reminders" && <RemindersStep answers={answers} />}
    </Screen>
  );
}
