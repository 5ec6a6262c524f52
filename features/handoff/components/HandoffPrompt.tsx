import type { ReactNode } from "react";

import { ActionButton } from "@/shared/components/ActionButton";
import { MessageHeader } from "@/shared/components/MessageHeader";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { ScreenFooter } from "@/shared/components/ScreenFooter";

type Props = { siteLabel: string; onOpen: () => void; onDone: () => void };

export function HandoffPrompt({ siteLabel, onOpen, onDone }: Props): ReactNode {
  return (
    <>
      <ScreenContent>
        <MessageHeader
          icon="checkmark"
          title="Saved"
          message={`${siteLabel} is in your journal. You can finish setting up in your looping app.`}
        />
      </ScreenContent>
      <ScreenFooter>
        <ActionButton icon="open-outline" label="Open looping app" onPress={onOpen} />
        <ActionButton variant="secondary" label="Done" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
