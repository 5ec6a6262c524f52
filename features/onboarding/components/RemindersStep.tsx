import type { ReactNode } from "react";

import { useReminderPermission } from "@/features/reminders/components/RemindersProvider";
import { ActionButton } from "@/shared/components/ActionButton";
import { InfoCard } from "@/shared/components/InfoCard";
import { InlineError } from "@/shared/components/InlineError";
import { SAVE_FAILED_MESSAGE } from "@/shared/constants/messages";
import { useSubmit } from "@/shared/hooks/use-submit";
import { useServices } from "@/shared/services/services-context";

import { completeOnboarding } from "../api/complete-onboarding";
import type { OnboardingAnswers } from "../onboarding.types";

import { NotificationIllustration } from "./NotificationIllustration";
import { StepLayout } from "./StepLayout";

type Props = { answers: OnboardingAnswers };

export function RemindersStep({ answers }: Props): ReactNode {
  const { database } = useServices();
  const { requestPermission } = useReminderPermission();
  const { hasFailed, submitForm } = useSubmit(() => completeOnboarding(database, answers));

  async function requestPermissionAndSubmit(): Promise<void> {
    // A failed request must not block onboarding: Home offers the request again.
    await requestPermission().catch(() => undefined);
    await submitForm();
  }

  const actions = (
    <>
      {hasFailed && <InlineError message={SAVE_FAILED_MESSAGE} />}
      <ActionButton label="Turn on reminders" onPress={requestPermissionAndSubmit} />
      <ActionButton variant="secondary" label="Not now" onPress={submitForm} />
    </>
  );

  return (
    <StepLayout
      title="Know when it's time"
      description="Fallow can remind you before each change is due. You choose how early in Settings."
      actions={actions}
    >
      <NotificationIllustration />
      <InfoCard
        icon="lock-closed"
        title="Discreet on your lock screen"
        message="Reminders come from your phone itself, and never show a body site or a note."
      />
    </StepLayout>
  );
}
