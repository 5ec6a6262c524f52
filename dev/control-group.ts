export type ControlGroup = {
  title: string;
  describeState: () => string;
  /** By label. Labels are unique across groups. */
  controls: Record<string, () => unknown>;
};

/** On a phone, system settings change while the app is in the background. */
export function simulateForeground(): void {
  globalThis.document?.dispatchEvent(new Event("visibilitychange"));
}
