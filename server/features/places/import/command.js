import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { OperatorError } from '../../../platform/errors.js';
import { readPlaceFile } from './file.js';
import { createMatcher, savePlaces } from './matching.js';
import { declareImport } from './options.js';
import { importPhoto } from './photos.js';
import { readRow } from './rows.js';

const BATCH = 500;

/** In batches, with a pause after each, because the server may be answering members meanwhile. */
async function inBatches(items, work) {
  for (let start = 0; start < items.length; start += BATCH) {
    await work(items.slice(start, start + BATCH), Math.min(start + BATCH, items.length));
    await setImmediate();
  }
}

function tally(names) {
  const counts = new Map();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  return [...counts].sort(([, one], [, other]) => other - one);
}

async function judgeRows(context, records, options) {
  const rows = [];
  await inBatches(records, (batch, done) => {
    rows.push(...batch.map((record) => ({ where: record.where, ...readRow(record, options) })));
    if (records.length > BATCH) context.print(`Read ${done} of ${records.length} rows…`);
  });
  const readable = rows.filter(({ place }) => place);
  const match = await createMatcher(context, new Set(readable.map(({ place }) => place.key)));
  for (const row of readable) Object.assign(row, match(row.place, row.where));
  return rows;
}

async function importPhotos(context, rows, options) {
  let count = 0;
  for (const { id, where, place } of rows) {
    for (const name of place.photos) {
      const { added, problem } = await importPhoto(context, id, name, options);
      if (problem) context.print(`Photo "${name}" of ${where} was left out: ${problem}`);
      if (added && ++count % 50 === 0) context.print(`${count} photos so far…`);
    }
  }
  if (count > 0) context.print(`New photos: ${count}`);
}

function summarise({ print }, rows, { dryRun }) {
  const accepted = rows.filter(({ outcome }) => outcome);
  const skips = rows.map(({ skip }) => skip).filter(Boolean);
  const refused = rows.length - accepted.length - skips.length;
  const count = (wanted) => `${accepted.filter(({ outcome }) => outcome === wanted).length} ${wanted}`;

  for (const [why, times] of tally(skips)) print(`Skipped ${times}: ${why}`);
  for (const [area, times] of tally(accepted.map(({ place }) => `${place.country} (${place.zone})`))) {
    print(`${times} in ${area}`);
  }
  print(
    `${dryRun ? 'Dry run, nothing saved: ' : ''}${accepted.length} imported ` +
      `(${['added', 'updated', 'unchanged'].map(count).join(', ')}), ${skips.length} skipped, ${refused} refused.`,
  );
  if (refused > 0 && accepted.length === 0) throw new OperatorError('No row could be imported.');
}

async function importPlaces(context, input) {
  const asked = { where: [], ...input };
  const { records, defaults } = await readPlaceFile(asked);
  const options = { source: path.parse(input.file).name, ...defaults, ...asked };
  const rows = await judgeRows(context, records, options);
  for (const { where, problem } of rows) if (problem) context.print(`Refused ${where}: ${problem}`);

  const accepted = rows.filter(({ outcome }) => outcome);
  const changed = options.dryRun ? [] : accepted.filter(({ outcome }) => outcome !== 'unchanged');
  await inBatches(changed, async (batch, done) => {
    await savePlaces(
      context,
      batch.map(({ id, place, zone }) => ({ id, ...place, zone })),
    );
    if (changed.length > BATCH) context.print(`Saved ${done} of ${changed.length} places…`);
  });
  await importPhotos(context, accepted, options);
  summarise(context, rows, options);
}

export const importCommand = { declare: declareImport, run: importPlaces };
