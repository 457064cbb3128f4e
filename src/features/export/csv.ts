import { selectExportPages, type ExportRow } from '../../db/exportRows';
import type { DateRange, LocalDate } from '../../domain/calendar';
import { CSV_HEADER } from '../../domain/csvHeader';
import { getLocalTime } from '../../domain/recordedTime';
import type { Database } from '../../services/database';
import type { OutgoingFile } from '../../services/fileTransfer';

export interface CsvOptions {
  range: DateRange;
  includesNotes: boolean;
  includesPlaces: boolean;
}

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const FORMULA_START = /^[=+\-@\t\r]/;
const CHARACTER_THAT_NEEDS_QUOTES = /[",\r\n]/;

function formatTextCell(text: string): string {
  const inertText = FORMULA_START.test(text) ? `'${text}` : text;
  if (!CHARACTER_THAT_NEEDS_QUOTES.test(inertText)) return inertText;
  return `"${inertText.replaceAll('"', '""')}"`;
}

function formatLine(row: ExportRow, { includesNotes, includesPlaces }: CsvOptions): string {
  const [
    localDate,
    createdAt,
    timeZoneOffsetMinutes,
    mood,
    triggerNames,
    energy,
    sleepHours,
    steps,
    placeName,
    latitude,
    longitude,
    note,
  ] = row;
  // join() writes null as an empty cell, and a number with a decimal point in every locale.
  const cells = [
    localDate,
    getLocalTime({ createdAt, timeZoneOffsetMinutes }),
    mood,
    formatTextCell(triggerNames.map((name) => name.replaceAll(';', ',')).join(';')),
    energy,
    sleepHours,
    steps,
    includesPlaces ? formatTextCell(placeName ?? '') : null,
    includesPlaces ? latitude : null,
    includesPlaces ? longitude : null,
    includesNotes ? formatTextCell(note) : null,
  ];
  return cells.join(',') + LINE_END;
}

function* encodeCsv(database: Database, options: CsvOptions): OutgoingFile['chunks'] {
  const encoder = new TextEncoder();
  yield encoder.encode(BYTE_ORDER_MARK + CSV_HEADER + LINE_END);
  for (const rows of selectExportPages(database, options.range)) {
    yield encoder.encode(rows.map((row) => formatLine(row, options)).join(''));
  }
}

export function getCsvFileName(today: LocalDate): string {
  return `checkins-${today.replaceAll('-', '')}.csv`;
}

export function createCsvFile(
  database: Database,
  options: CsvOptions,
  today: LocalDate,
): OutgoingFile {
  return {
    name: getCsvFileName(today),
    mimeType: 'text/csv',
    chunks: encodeCsv(database, options),
  };
}
