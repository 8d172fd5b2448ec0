import { coParticipantInputSchema, FUNCTIONS_REGION, reportInputSchema } from '@rafaga/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { defineCallable } from '../common/defineCallable.js';
import { getDependencies } from '../common/dependencies.js';
import { smtpUrl } from '../common/parameters.js';
import { getCoParticipantProfile as handleGetCoParticipantProfile } from './getCoParticipantProfile.js';
import { removeFollowsBetween } from './removeFollowsBetween.js';
import { reportContent as handleReportContent } from './reportContent.js';
import { sendReportEmail } from './sendReportEmail.js';

export const getCoParticipantProfile = defineCallable(
  coParticipantInputSchema,
  handleGetCoParticipantProfile,
);

export const reportContent = defineCallable(reportInputSchema, handleReportContent);

export const onReportCreated = onDocumentCreated(
  { document: 'reports/{reportId}', region: FUNCTIONS_REGION, retry: true, secrets: [smtpUrl] },
  (event) => sendReportEmail(getDependencies(), event.params.reportId),
);

export const onBlockCreated = onDocumentCreated(
  { document: 'blocks/{blockId}', region: FUNCTIONS_REGION, retry: true },
  (event) => removeFollowsBetween(getDependencies(), event.data.data()),
);
