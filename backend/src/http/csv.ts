import Papa from 'papaparse';
import { Download } from './download';

/** A table for a spreadsheet. Text that it would run as a formula is marked as text, and a byte-order mark tells Excel that it is UTF-8. */
export function csvDownload(fileName: string, rows: (string | number | null)[][]): Download {
  return new Download(
    'text/csv; charset=utf-8',
    `\uFEFF${Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@\t\r]/ })}\r\n`,
    fileName,
  );
}
