import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState, Platform, processColor } from "react-native";

import { LIGHT_COLORS } from "@/shared/constants/theme";
import { ServicesContext } from "@/shared/services/services-context";

/** Longer than a double tap, whose second tap the app ignores. */
const PRESS_INTERVAL_MS = 400;
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const appStateListeners = new Set();

/** Also lets pending queries and the renders that they cause finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the real routes. */
export async function renderApp(services, initialUrl = "/") {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter("./app", { initialUrl, wrapper });
  await advanceTime();
}

export async function returnToForeground() {
  await act(async () => [...appStateListeners].forEach((listener) => listener("active")));
  await advanceTime();
}

export async function pressControl(role, name) {
  await advanceTime(PRESS_INTERVAL_MS);
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function pressTab(name) {
  return pressControl(TAB_ROLE, name);
}

export function getTab(name) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function getButtonLabels(name) {
  return screen.queryAllByRole("button", { name }).map((button) => button.props.accessibilityLabel);
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Drives the native picker of the current platform. */
export async function pickDateTime(label, instant) {
  if (Platform.OS === "android") {
    mockAndroidDialogDateChange(new Date(instant));
    await pressButton(new RegExp(`^${label} time`));
    return;
  }
  const nativeEvent = { timestamp: Date.parse(instant), utcOffset: 0 };
  fireEvent(screen.getByLabelText(`${label} date and time`), "change", { nativeEvent });
  await advanceTime();
}

/** Logs a site of the visible body view from Home. */
export async function logSite(siteLabel, { placedAt } = {}) {
  await pressButton(new RegExp(`^${siteLabel},`));
  if (placedAt) await pickDateTime("Placed", placedAt);
  await pressButton("Confirm");
}

/** The color token that fills each visible zone, by site id. */
export function getZoneColors() {
  const colorNames = ["recent", "resting", "recovering", "ready", "disabledZone"];
  const paths = screen.getAllByTestId(/^zone-/, { includeHiddenElements: true });
  return Object.fromEntries(
    paths.map(({ props }) => [
      props.testID.replace("zone-", ""),
      colorNames.find((name) => processColor(LIGHT_COLORS[name]) === props.fill.payload),
    ]),
  );
}
