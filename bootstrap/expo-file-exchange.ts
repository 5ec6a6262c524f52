import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { Platform } from "react-native";

import type { FileExchange } from "@/shared/services/file-exchange.types";

const EXPORT_DIRECTORY_NAME = "exports";
/** The cache directory that expo-print writes to. */
const PRINT_DIRECTORY_NAME = "Print";

const LETTER_REGION_CODES = ["US", "CA", "MX"];
/** In points. */
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
/** iOS only. Android takes the margins from the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function deleteCachedFiles(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

async function shareFile(
  fileName: string,
  options: SharingOptions,
  writeFile: (file: File) => Promise<void>,
): Promise<void> {
  await deleteCachedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, fileName);
  try {
    await writeFile(file);
    await shareAsync(file.uri, options);
  } finally {
    // On Android, the receiving app may read the file later. The next share or an erase deletes it.
    if (Platform.OS === "ios") await deleteCachedFiles();
  }
}

export const expoFileExchange: FileExchange = {
  shareCsv: (fileName, text) =>
    shareFile(fileName, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" }, async (file) => {
      file.create();
      file.write(text);
    }),

  sharePdf: (fileName, html) =>
    shareFile(fileName, { mimeType: "application/pdf", UTI: "com.adobe.pdf" }, async (file) => {
      const pageSize = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? "") ? LETTER_SIZE : A4_SIZE;
      const { uri } = await printToFileAsync({ html, ...pageSize, margins: PAGE_MARGINS });
      await new File(uri).move(file);
    }),

  async pickFile(maxByteCount) {
    // No MIME filter: file providers report CSV files under many types.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (!file) return { status: "canceled" };
    try {
      if (file.size > maxByteCount) return { status: "tooLarge" };
      return { status: "picked", bytes: await file.bytes() };
    } finally {
      // iOS returns a temporary copy. Android returns the user's own file, which must be kept.
      if (Platform.OS === "ios") file.delete();
    }
  },

  deleteCachedFiles,
};
