import type { ReactNode } from "react";

import { useAnnouncement } from "@/shared/hooks/use-announcement";

import { InlineMessage } from "./InlineMessage";

type Props = { message: string | null | undefined };

/** Shows and announces `message`. Renders nothing without one. */
export function InlineError({ message }: Props): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return <InlineMessage icon="alert-circle" color="danger" message={message} />;
}
