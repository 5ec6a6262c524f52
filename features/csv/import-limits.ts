import { formatNumber } from "@/shared/utils/text-format";

const MAX_FILE_MEGABYTES = 20;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

const SPLIT_ADVICE = "Split it into smaller files and import them one by one.";

export const FILE_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_FILE_MEGABYTES} MB. ${SPLIT_ADVICE}`;
export const TOO_MANY_ROWS_MESSAGE = `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. ${SPLIT_ADVICE}`;
