import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { ActionButton } from "./ActionButton";
import { MessageView } from "./MessageView";
import { Screen } from "./Screen";

type Props = { title: string; message: string; onRetry: () => void };

/** Replaces the whole app after an error. It can be the first screen, so it hides the splash screen. */
export function RecoveryScreen({ title, message, onRetry }: Props): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen>
      <MessageView icon="alert-circle-outline" tone="danger" title={title} message={message}>
        <ActionButton label="Retry" onPress={onRetry} />
      </MessageView>
    </Screen>
  );
}
