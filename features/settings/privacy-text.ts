import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";

const STORAGE_LOCATION = isAndroid ? "on this phone" : "on this phone and, with sync on, in your own iCloud";

export const PRIVACY_SUMMARY = `Your journal stays ${STORAGE_LOCATION}. Fallow has no accounts, servers or analytics.`;

export const BACKUP_STATEMENT = isAndroid
  ? "The journal is left out of Android's cloud backup."
  : "Your own iPhone backup includes the journal.";
