import type { ReactNode } from "react";

import { useTracks } from "@/features/tracks/components/TracksProvider";
import { TRACK_IDS } from "@/features/tracks/tracks.types";
import { ActionButton } from "@/shared/components/ActionButton";
import { InlineError } from "@/shared/components/InlineError";

import type { OnboardingAnswers } from "../onboarding.types";

import { DeviceCard } from "./DeviceCard";
import { StepLayout } from "./StepLayout";

type Props = {
  answers: OnboardingAnswers;
  onChange: (changes: Partial<OnboardingAnswers>) => void;
  onContinue: () => void;
};

export function DevicesStep({ answers, onChange, onContinue }: Props): ReactNode {
  const storedTracks = useTracks();
  const tracks = TRACK_IDS.map((trackId) => ({ ...storedTracks[trackId], ...answers[trackId] }));
  const hasEnabledTrack = tracks.some((track) => track.enabled);
  return (
    <StepLayout
      title="What do you wear?"
      description="Choose one or both. Each gets its own map, history and reminders."
      actions={<ActionButton label="Continue" disabled={!hasEnabledTrack} onPress={onContinue} />}
    >
      {tracks.map((track) => (
        <DeviceCard
          key={track.id}
          track={track}
          onChange={(changes) => onChange({ [track.id]: { ...answers[track.id], ...changes } })}
        />
      ))}
      {!hasEnabledTrack && <InlineError message="Choose at least one to continue" />}
    </StepLayout>
  );
}
