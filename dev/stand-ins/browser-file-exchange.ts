import type { FileExchange } from "@/shared/services/file-exchange.types";

function downloadFile(fileName: string, text: string, mimeType: string): void {
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

function showFilePicker(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** Downloads instead of sharing. A report downloads as the HTML that a phone converts to PDF. */
export const browserFileExchange: FileExchange = {
  shareCsv: async (fileName, text) => downloadFile(fileName, text, "text/csv"),
  sharePdf: async (fileName, html) => downloadFile(fileName.replace(/pdf$/, "html"), html, "text/html"),
  async pickFile(maxByteCount) {
    const file = await showFilePicker();
    if (!file) return { status: "canceled" };
    if (file.size > maxByteCount) return { status: "tooLarge" };
    return { status: "picked", bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  // Downloads are not cached.
  deleteCachedFiles: () => Promise.resolve(),
};
