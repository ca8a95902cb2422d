import { MAX_FILE_MEGABYTES } from './importLimits';
import { createErrorResult } from './results';

const BYTES_PER_MEGABYTE = 1024 * 1024;

// ZIP (.xlsx, .ods, .numbers) and OLE (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Returns the error `{ code, params }` for a file too large to read, or null. */
export function checkFileSize(byteCount) {
  if (byteCount <= MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return null;
  return { code: 'fileTooLarge', params: { maxMegabytes: MAX_FILE_MEGABYTES } };
}

/** Returns `{ text }` for the UTF-8 `bytes` of a picked file, or `{ error: { code, params } }`. */
export function decodeFile(bytes) {
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) return createErrorResult('workbook');
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return createErrorResult('notUtf8');
  }
}
