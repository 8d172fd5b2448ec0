import { FUNCTIONS_REGION } from '@rafaga/domain';
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { defineCallable } from '../common/defineCallable.js';
import { getDependencies } from '../common/dependencies.js';
import { getPageLanguage, sendPage } from '../pages/pageResponse.js';
import { deleteUserAccount as handleDeleteUserAccount } from './deleteUserAccount.js';
import { getLegalPage } from './getLegalPage.js';

export const deleteUserAccount = defineCallable(z.object({}), handleDeleteUserAccount, {
  timeoutSeconds: 300,
});

export const legalPage = onRequest({ region: FUNCTIONS_REGION }, (request, response) => {
  const input = { path: request.path, language: getPageLanguage(request) };
  sendPage(response, getLegalPage(getDependencies(), input));
});
