import { getHandoffUrlError } from "./handoff.utils";

it.each(["Loop://", "freeaps-x://", "my.app+1://pump?change=1", "https://example.com/loop"])(
  "accepts %s",
  (url) => {
    expect(getHandoffUrlError(url)).toBeNull();
  },
);

it.each([
  "HTTP",
  "file",
  "content",
  "intent",
  "JavaScript",
  "data",
  "blob",
  "about",
  "ftp",
  "mailto",
  "tel",
  "sms",
  "Fallow",
])("refuses the scheme %s", (scheme) => {
  expect(getHandoffUrlError(`${scheme}://example`)).toBe(
    `Links that start with “${scheme.toLowerCase()}:” can't be used`,
  );
});

it.each(["", "example.com", "://loop", "example.com:8080/loop"])("refuses the malformed link %j", (url) => {
  expect(getHandoffUrlError(url)).toBe("Enter a link like myapp:// or https://example.com");
});

it.each(["java\nscript:1", "shortcuts://run?name=New pod"])("refuses white space in %j", (url) => {
  expect(getHandoffUrlError(url)).toBe("A link can't contain spaces. Write %20 instead.");
});

it("refuses https without a host", () => {
  expect(getHandoffUrlError("https://")).toBe("Add an address after https://");
});
