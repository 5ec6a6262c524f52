import { router } from "expo-router";
import type { ReactNode } from "react";

import { ActionButton } from "./ActionButton";
import { MessageView } from "./MessageView";

type Props = { title: string; message: string };

export function NotFoundMessage({ title, message }: Props): ReactNode {
  return (
    <MessageView icon="compass-outline" title={title} message={message}>
      <ActionButton label="Go to Home" onPress={() => router.dismissTo("/")} />
    </MessageView>
  );
}
