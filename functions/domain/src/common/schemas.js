import { z } from 'zod';

/** Excludes `/` and `_`, which delimit document paths and composite ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, 'invalid-id');

export const rideIdInputSchema = z.object({ rideId: idSchema });

export const pointSchema = z.object(
  { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) },
  'required',
);

/** Returns `text` in NFC form and trimmed, with runs of whitespace or controls as one space. */
function normalizeLine(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns the schema of a single-line text whose length is checked after normalization. */
export function createLineSchema({ minLength, maxLength }) {
  const boundedText = z
    .string()
    .min(1, 'required')
    .min(minLength, 'too-short')
    .max(maxLength, 'too-long');
  return z.string('required').transform(normalizeLine).pipe(boundedText);
}
