import { FUNCTIONS_REGION } from '@rafaga/domain';
import { onRequest } from 'firebase-functions/https';
import { getDependencies } from '../common/dependencies.js';
import { getRidePage } from './getRidePage.js';
import { getPageLanguage, sendPage } from './pageResponse.js';

export const ridePage = onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
  const input = { path: request.path, language: getPageLanguage(request) };
  sendPage(response, await getRidePage(getDependencies(), input));
});
