import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { expoFileExchange } from "./expo-file-exchange";

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

let sharedText;
beforeEach(() => {
  Platform.OS = "ios";
  shareAsync.mockImplementation(async (uri) => {
    sharedText = await new File(uri).text();
  });
  printToFileAsync.mockImplementation(async () =>
    createFile(new Directory(Paths.cache, "Print"), "output.pdf", "PDF"),
  );
});

function createFile(directory, name, text) {
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.write(text);
  return file;
}

function pickTestFile(maxByteCount) {
  const file = createFile(Paths.document, "picked.csv", "abc");
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ result: file, canceled: false });
  return expoFileExchange.pickFile(maxByteCount);
}

it.each([
  ["shareCsv", "a.csv", { mimeType: "text/csv", UTI: "public.comma-separated-values-text" }],
  ["sharePdf", "a.pdf", { mimeType: "application/pdf", UTI: "com.adobe.pdf" }],
])("%s shares the cache file %s with its type", async (methodName, fileName, expectedOptions) => {
  await expoFileExchange[methodName](fileName, "content");

  expect(shareAsync).toHaveBeenLastCalledWith(
    new File(Paths.cache, "exports", fileName).uri,
    expectedOptions,
  );
});

it("shares the new text on a second export with the same name", async () => {
  Platform.OS = "android";
  await expoFileExchange.shareCsv("a.csv", "first");

  await expoFileExchange.shareCsv("a.csv", "second");

  expect(sharedText).toBe("second");
});

it.each([
  ["US", 612, 792],
  ["DE", 595, 842],
])("prints on the paper size of the region %s", async (regionCode, width, height) => {
  getLocales.mockReturnValueOnce([{ regionCode }]);

  await expoFileExchange.sharePdf("a.pdf", "<p>Report</p>");

  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "<p>Report</p>", width, height, margins });
});

it("leaves the cache empty after sharing on iOS", async () => {
  await expoFileExchange.sharePdf("a.pdf", "<p>Report</p>");

  expect(Paths.cache.list()).toEqual([]);
});

it("deletes the export that Android keeps after sharing", async () => {
  Platform.OS = "android";
  await expoFileExchange.shareCsv("a.csv", "Confidential note text");
  expect(new File(Paths.cache, "exports", "a.csv").exists).toBe(true);

  await expoFileExchange.deleteCachedFiles();

  expect(Paths.cache.list()).toEqual([]);
});

it("reads a picked file at the size limit", async () => {
  expect([...(await pickTestFile(3)).bytes]).toEqual([97, 98, 99]);
});

it("refuses a picked file over the size limit", async () => {
  expect(await pickTestFile(2)).toEqual({ status: "tooLarge" });
});

it.each([
  ["ios", false],
  ["android", true],
])("on %s, the picked file still exists afterwards: %s", async (platform, expected) => {
  Platform.OS = platform;

  await pickTestFile(3);

  expect(new File(Paths.document, "picked.csv").exists).toBe(expected);
});
