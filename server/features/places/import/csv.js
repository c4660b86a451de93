import { CsvError, parse } from 'csv-parse/sync';

import { OperatorError } from '../../../platform/errors.js';
import { columnsFor, fold } from './options.js';

const DELIMITERS = [',', ';', '\t', '|'];
const NEEDED = ['name', 'lat', 'lng'];
const HEADER_WITHIN_ROWS = 30;
const LENIENT = { relax_column_count: true, relax_quotes: true, ltrim: true, record_delimiter: '\n' };

/** The first row that names the needed columns, under any delimiter. Titles and notes may come before it. */
function findHeader(text, options) {
  const lines = text.split('\n', HEADER_WITHIN_ROWS);
  const candidates = lines.flatMap((line, index) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parse(line, { ...LENIENT, delimiter, skip_records_with_error: true });
      const columns = cells.map(fold);
      const missing = NEEDED.filter((field) => !columnsFor(field, options).some((name) => columns.includes(name)));
      return { line: index + 1, delimiter, cells, columns, missing };
    }),
  );
  const header = candidates.find(({ missing }) => missing.length === 0);
  if (header) return header;

  const [likeliest] = candidates.sort(
    (one, other) => one.missing.length - other.missing.length || one.line - other.line,
  );
  const widest = candidates
    .filter(({ line }) => line === likeliest.line)
    .sort((a, b) => b.cells.length - a.cells.length);
  const flags = likeliest.missing.map((field) => `--${field}`).join(', ');
  throw new OperatorError(
    `No header row has a column for ${likeliest.missing.join(', ')}. Name the right ones with ${flags}.\n` +
      `Line ${likeliest.line} has: ${widest[0].cells.join(', ').slice(0, 1000)}`,
  );
}

export function readCsv(anyText, options) {
  const text = anyText.replace(/\r\n?/g, '\n');
  const { line: headerLine, delimiter, columns } = findHeader(text, options);
  const body = text.split('\n').fill('', 0, headerLine).join('\n');

  function toRecord(cells, { lines: lastLine }) {
    if (cells.every((cell) => !cell.trim()) || columns.every((name, index) => name === fold(cells[index] ?? ''))) {
      return null;
    }
    const overflows = cells.slice(columns.length).some((cell) => cell.trim());
    return {
      where: `line ${lastLine - cells.join('').split('\n').length + 1}`,
      values: new Map(columns.map((name, index) => [name, cells[index] ?? ''])),
      problem:
        overflows && `${cells.length} cells under ${columns.length} headings: quote values that hold "${delimiter}"`,
    };
  }

  try {
    return { columns, records: parse(body, { ...LENIENT, delimiter, on_record: toRecord }) };
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(`The CSV cannot be read. ${error.message}.`) : error;
  }
}
