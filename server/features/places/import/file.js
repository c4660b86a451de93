import fs from 'node:fs/promises';

import { OperatorError } from '../../../platform/errors.js';
import { readCsv } from './csv.js';
import { readJson } from './json.js';
import { fold, USUAL_COLUMNS } from './options.js';

async function readText({ file, encoding = 'utf-8' }) {
  const bytes = await fs.readFile(file).catch((error) => {
    throw new OperatorError(`Cannot read ${file} (${error.code}).`);
  });
  try {
    // Unless it streams, Node 20 reads windows-1252 as Latin-1 and loses its quotes and dashes.
    const decoder = new TextDecoder(encoding, { fatal: true });
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new OperatorError(
      `The file is not ${encoding} text. Save it as CSV UTF-8, or pass --encoding, such as windows-1252 or utf-16le.`,
    );
  }
}

/**
 * Gives `{records, defaults}`. A record is `{where, values, given, skip, problem}`: its position in the file, its
 * values by folded column, what the format itself says of it, and why it is left out or cannot be read.
 */
export async function readPlaceFile(options) {
  const text = await readText(options);
  if (!text.trim()) throw new OperatorError('The file is empty.');
  const { records, columns, defaults } = /^\s*[{[]/.test(text) ? readJson(text) : readCsv(text, options);

  const named = [...Object.keys(USUAL_COLUMNS).map((field) => options[field]), ...options.where.map((f) => f.column)];
  for (const column of named.filter(Boolean)) {
    const count = columns.filter((name) => name === fold(column)).length;
    if (count === 0) throw new OperatorError(`There is no column "${column}". The file has: ${columns.join(', ')}.`);
    if (count > 1) throw new OperatorError(`${count} columns are headed "${column}". Rename all but one.`);
  }
  return { records, defaults };
}
