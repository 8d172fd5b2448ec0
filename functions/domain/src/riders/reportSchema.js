import { z } from 'zod';
import { idSchema } from '../common/index.js';

export const REPORT_REASONS = ['harassment', 'dangerous', 'offensive', 'fake', 'spam', 'other'];
export const MAX_REPORT_DETAILS_LENGTH = 500;

export const reportFormSchema = z
  .object({
    reason: z.enum(REPORT_REASONS, 'required'),
    details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH, 'too-long'),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== '', {
    path: ['details'],
    message: 'required',
  });

/** The client generates `reportId`, so a repeated call stores one report. */
export const reportInputSchema = reportFormSchema.safeExtend({
  reportId: idSchema,
  subjectType: z.enum(['rider', 'ride']),
  subjectId: idSchema,
});
