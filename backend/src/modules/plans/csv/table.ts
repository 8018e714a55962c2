import Papa from 'papaparse';
import { tooLarge, unreadable } from '../../../http/refusal';
import { bare } from './cells';

const MOST_ROWS = 5000;

/** A title and some remarks may stand above the header, but not more than this. */
const HEADER_WITHIN_ROWS = 30;
const SEPARATORS = [',', ';', '\t', '|'];

/** Each column's names, as `bare` gives them. A group catches the unit that a name gives. */
const NAMES = {
  date: /^(?:date|workoutday)$/,
  sport: /^(?:sport|discipline|activity|workouttype)$/,
  title: /^(?:title|name|workout|session)$/,
  duration: /^(?:(?:planned)?(?:duration|time)(?:in)?(min|minutes|h|hours)|duration|(minutes|hours))$/,
  distance: /^(?:(?:planned)?distance(?:in)?(km|m)?|(km))$/,
  target: /^(?:target|targetvalue|intensity)$/,
  notes: /^(?:notes?|description|comments?)$/,
};
type Column = keyof typeof NAMES;
const COLUMNS = Object.keys(NAMES) as Column[];

export interface Row {
  /** As a spreadsheet counts. */
  number: number;
  cells: Record<Column, string>;
  fault: string | null;
}

export interface Table {
  rows: Row[];
  units: { duration: string; distance: string };
  ignoredColumns: string[];
}

const columnOf = (name: string): Column | undefined => COLUMNS.find((column) => NAMES[column].test(bare(name)));

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf);
  return columns.includes('date') && columns.includes('sport');
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable('it is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.');
  }
}

/** The separator is the one that gives a header. Guessing it from the first lines fails on a title row. */
function parse(text: string): Papa.ParseResult<string[]> {
  const delimiter = SEPARATORS.find((each) =>
    Papa.parse<string[]>(text, { delimiter: each, preview: HEADER_WITHIN_ROWS }).data.some(isHeader),
  );
  if (!delimiter) throw unreadable('it has no header row with the columns Date and Sport. Start from the template.');
  return Papa.parse<string[]>(text, { delimiter });
}

export function readTable(bytes: Uint8Array): Table {
  const { data, errors } = parse(textOf(bytes).replace(/\r\n?/g, '\n'));
  const headerIndex = data.findIndex(isHeader);
  const header = data[headerIndex]!.map((name) => name.trim());
  const columns = header.map(columnOf);
  const twice = header.find((_, index) => columns[index] && columns.indexOf(columns[index]) !== index);
  if (twice) throw unreadable(`two columns mean the same, and “${twice}” is the second. Remove one.`);
  const width = header.findLastIndex(Boolean) + 1;
  const misquoted = new Set(errors.map((error) => error.row));

  const rows: Row[] = [];
  for (const [index, cells] of data.entries()) {
    if (index <= headerIndex || cells.every((cell) => cell.trim() === '') || isHeader(cells)) continue;
    if (rows.length === MOST_ROWS) throw tooLarge('A CSV file can have at most 5,000 rows');
    const named = COLUMNS.map((column) => [column, cells[columns.indexOf(column)]?.trim() ?? '']);
    const overflows = cells.slice(width).some((cell) => cell.trim() !== '');
    const fault = misquoted.has(index)
      ? 'A quotation mark is not closed.'
      : overflows
        ? 'It has more cells than the header. Put text that holds the separator in quotation marks.'
        : null;
    rows.push({ number: index + 1, cells: Object.fromEntries(named) as Row['cells'], fault });
  }
  const unitOf = (column: Column): string =>
    NAMES[column]
      .exec(bare(header[columns.indexOf(column)] ?? ''))
      ?.slice(1)
      .find(Boolean) ?? '';
  return {
    rows,
    units: { duration: unitOf('duration'), distance: unitOf('distance') },
    ignoredColumns: header.filter((name, index) => name !== '' && !columns[index]),
  };
}
