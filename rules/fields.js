import { z } from 'zod';

export const id = z.guid('This is not a known id.').toLowerCase();

/** Chosen by the sender of a write, so that a retry can be recognised. */
export const clientId = z.string().regex(/^[\x21-\x7e]{1,100}$/, 'Use 1 to 100 ASCII characters without spaces.');

const INSTANT_HELP = 'Give a date and time, such as 2027-07-10T12:00:00Z.';
// ISO 8601 allows years and offsets that PostgreSQL does not.
const STORABLE_INSTANT = /^[12].*(Z|[+-](0\d|1[0-4]):\d\d)$/;

export const instant = z.iso
  .datetime({ offset: true, error: INSTANT_HELP })
  .refine((time) => STORABLE_INSTANT.test(time), INSTANT_HELP);

export const idParams = z.object({ id });

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const pageOf = (item) => z.object({ items: z.array(item), next: z.string().nullable() });
