import { z } from 'zod';
import {
  createLineSchema,
  DAY_MS,
  idSchema,
  parseTypedNumber,
  pointSchema,
  RIDE_TAGS,
  RIDING_STYLES,
} from '../common/index.js';
import { getDistanceKm } from '../geo/index.js';
import { findNearestLocality } from '../localities/index.js';
import { parseTypedDuration } from './typedDuration.js';

export const RIDE_BOUNDS = {
  title: { minLength: 3, maxLength: 60 },
  label: { minLength: 1, maxLength: 60 },
  notes: { maxLength: 500 },
  stops: { max: 8 },
  tags: { min: 1, max: 4 },
  riderLimit: { min: 2, max: 50 },
  km: { min: 1, max: 2000 },
  minutes: { min: 5, max: 4320 },
  daysAhead: { max: 90 },
  localityDistanceKm: { max: 30 },
  dailyRideCount: { max: 20 },
};

const KM_UNITS = ['km', 'kms', 'kilómetros', 'kilometros', 'kilometres'];

/** Returns whether `point` is near enough to a bundled locality to start a ride there. */
export function isInServiceArea(point) {
  return getDistanceKm(point, findNearestLocality(point)) <= RIDE_BOUNDS.localityDistanceKm.max;
}

/** Returns the reason for which a ride cannot be scheduled at `startsAt`, or null. */
export function getStartTimeIssue(startsAt, now) {
  if (startsAt <= now) return 'start-in-past';
  if (startsAt > now + RIDE_BOUNDS.daysAhead.max * DAY_MS) return 'start-too-late';
  return null;
}

/** Parses a typed distance to `{ value }` in whole kilometres, or to `{ error }`. */
export function parseTypedKm(text) {
  const { value, error } = parseTypedNumber(text, { units: KM_UNITS });
  return error ? { error } : { value: Math.round(value) };
}

function createIntegerSchema({ min, max }) {
  return z.int('not-a-number').min(min, 'out-of-range').max(max, 'out-of-range');
}

function createTypedSchema(parseText) {
  return z.string().transform((text, context) => {
    const { value, error } = parseText(text);
    if (error) context.addIssue(error);
    return value;
  });
}

export const pointLabelSchema = createLineSchema(RIDE_BOUNDS.label);

const routePointSchema = z.object({ ...pointSchema.shape, label: pointLabelSchema }, 'required');

const tagsSchema = z
  .array(z.enum(RIDE_TAGS))
  .min(RIDE_BOUNDS.tags.min, 'required')
  .max(RIDE_BOUNDS.tags.max, 'too-many')
  .transform((tags) => RIDE_TAGS.filter((tag) => tags.includes(tag)));

const rideFields = {
  title: createLineSchema(RIDE_BOUNDS.title),
  startsAt: z.int('required'),
  // The pipe keeps coordinates that are out of range away from the locality search.
  start: routePointSchema.pipe(z.custom(isInServiceArea, 'outside-spain')),
  stops: z.array(routePointSchema).max(RIDE_BOUNDS.stops.max, 'too-many'),
  riderLimit: createIntegerSchema(RIDE_BOUNDS.riderLimit),
  tags: tagsSchema,
  km: createIntegerSchema(RIDE_BOUNDS.km),
  minutes: createIntegerSchema(RIDE_BOUNDS.minutes),
  pace: z.enum(RIDING_STYLES).nullable().default(null),
  notes: z.string().trim().max(RIDE_BOUNDS.notes.maxLength, 'too-long').default(''),
  guideId: idSchema.nullable().default(null),
};

/**
 * Input of `createRide`. The handler checks the start time itself, because a replayed
 * request must succeed after that time has passed.
 */
export const rideInputSchema = z.object({ rideId: idSchema, ...rideFields });

/** Input of `updateRide`. Without `guideId` the guide is unchanged, and may have stepped down. */
export const rideUpdateInputSchema = rideInputSchema.extend({
  guideId: idSchema.nullable().optional(),
});

export const removeParticipantInputSchema = z.object({ rideId: idSchema, profileId: idSchema });

/**
 * Returns the schema of the ride form: the server's fields, with the three numbers as typed text,
 * plus the checks that the handlers make. `savedRide` is the ride being edited, or null.
 */
export function createRideFormSchema({ now, savedRide }) {
  return z.object({
    ...rideFields,
    startsAt: rideFields.startsAt.superRefine((startsAt, context) => {
      const issue = startsAt === savedRide?.startsAt ? null : getStartTimeIssue(startsAt, now);
      if (issue) context.addIssue(issue);
    }),
    riderLimit: createTypedSchema(parseTypedNumber).pipe(
      rideFields.riderLimit.min(savedRide?.participantCount ?? 0, 'limit-below-joined'),
    ),
    km: createTypedSchema(parseTypedKm).pipe(rideFields.km),
    minutes: createTypedSchema(parseTypedDuration).pipe(rideFields.minutes),
  });
}
