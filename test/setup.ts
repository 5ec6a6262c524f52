// Only third-party native modules are mocked. The app's own stand-ins arrive through `Services`.
const mockNativePicker = { __esModule: true, default: { open: jest.fn(), dismiss: jest.fn() } };
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => mockNativePicker);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => mockNativePicker);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => mockNativePicker,
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => mockNativePicker,
);

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageTag: "en-US", regionCode: "US" }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));

// Every test starts on Friday, January 8, 2027, at 13:30 in New York.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T18:30:00.000Z") });
});
