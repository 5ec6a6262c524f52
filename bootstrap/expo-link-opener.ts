import * as Linking from "expo-linking";
import { Platform } from "react-native";

import { hasPresetScheme } from "@/features/handoff/handoff.utils";
import type { LinkOpener } from "@/shared/services/link-opener.types";

export const expoLinkOpener: LinkOpener = {
  async openUrl(url) {
    // `canOpenURL` fails for a scheme that the app config does not declare, even if its app is installed.
    const isQueryable = Platform.OS === "ios" && hasPresetScheme(url);
    if (isQueryable && !(await Linking.canOpenURL(url))) {
      throw new Error(`No installed app handles url "${url}"`);
    }
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
