import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TextButton } from "@/shared/components/TextButton";
import { SPACING } from "@/shared/constants/theme";
import type { Instant } from "@/shared/utils/instant";
import { capitalizeText } from "@/shared/utils/text-format";

import { usePauseToggle } from "../hooks/use-pause-toggle";
import { formatPauseEnd } from "../site-pauses.utils";
import type { Site } from "../sites.types";

type Props = { site: Site; pausedUntil: Instant | null };

export function SitePauseLink({ site, pausedUntil }: Props): ReactNode {
  const { togglePause, pauseDialog } = usePauseToggle(site, pausedUntil !== null);
  return (
    <>
      <TextButton
        icon={pausedUntil ? "play-circle-outline" : "pause-circle-outline"}
        label={pausedUntil ? `${capitalizeText(formatPauseEnd(pausedUntil))} · Resume` : "Pause this site"}
        onPress={togglePause}
        style={styles.link}
      />
      {pauseDialog}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", marginVertical: -SPACING.lg },
});
