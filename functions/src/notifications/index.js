import { FUNCTIONS_REGION } from '@rafaga/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { getDependencies } from '../common/dependencies.js';
import { smtpUrl } from '../common/parameters.js';
import { sendNotificationEmail } from './sendNotificationEmail.js';

export const onNotificationCreated = onDocumentCreated(
  {
    document: 'profiles/{profileId}/notifications/{notificationId}',
    region: FUNCTIONS_REGION,
    retry: true,
    secrets: [smtpUrl],
  },
  (event) => sendNotificationEmail(getDependencies(), event.params),
);
