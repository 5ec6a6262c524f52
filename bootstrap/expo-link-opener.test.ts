import * as Linking from "expo-linking";
import { Platform } from "react-native";

import { expoLinkOpener } from "./expo-link-opener";

jest.mock("expo-linking", () => ({ canOpenURL: jest.fn(), openURL: jest.fn(), openSettings: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = "ios";
});

it("opens a preset that canOpenURL accepts", async () => {
  Linking.canOpenURL.mockImplementation(async (url) => url === "Loop://");

  await expoLinkOpener.openUrl("Loop://");

  expect(Linking.openURL.mock.calls).toEqual([["Loop://"]]);
});

it("rejects a preset whose app is not installed", async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(expoLinkOpener.openUrl("Loop://")).rejects.toThrow('No installed app handles url "Loop://"');
});

it.each([
  ["ios", "myapp://pump"],
  ["android", "Loop://"],
])("on %s, opens %s although canOpenURL would reject it", async (platform, url) => {
  Platform.OS = platform;
  Linking.canOpenURL.mockRejectedValue(new Error("Scheme is not declared"));

  await expoLinkOpener.openUrl(url);

  expect(Linking.openURL.mock.calls).toEqual([[url]]);
});

it("opens the system settings", async () => {
  await expoLinkOpener.openSystemSettings();

  expect(Linking.openSettings.mock.calls).toEqual([[]]);
});
