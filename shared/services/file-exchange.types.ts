type PickedFile = { status: "canceled" } | { status: "tooLarge" } | { status: "picked"; bytes: Uint8Array };

/** The share methods also resolve when the user cancels the share sheet. */
export type FileExchange = {
  shareCsv(fileName: string, text: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickedFile>;
  deleteCachedFiles(): Promise<void>;
};
