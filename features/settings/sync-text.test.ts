import { describeEraseScope } from "./sync-text";

it.each([
  ["on", null, "erased from iCloud and your other devices too"],
  ["off", "disabled", "erased only once this phone syncs"],
  ["error", "offline", "erased only once this phone syncs"],
  ["error", "accountChanged", "erased only once this phone syncs"],
  ["off", "unsupported", "Files you exported are not affected"],
])("describes the scope of an erase in the state %s, %s", (syncState, syncCause, expected) => {
  expect(describeEraseScope({ syncState, syncCause })).toContain(expected);
});
