import { requestCodeSchema, verifyCodeSchema } from '@rafaga/domain';
import { defineCallable } from '../common/defineCallable.js';
import { signInCodeKey, smtpUrl } from '../common/parameters.js';
import { requestCode as handleRequestCode } from './requestCode.js';
import { verifyCode as handleVerifyCode } from './verifyCode.js';

export const requestCode = defineCallable(requestCodeSchema, handleRequestCode, {
  isPublic: true,
  secrets: [signInCodeKey, smtpUrl],
});

export const verifyCode = defineCallable(verifyCodeSchema, handleVerifyCode, {
  isPublic: true,
  secrets: [signInCodeKey],
});
