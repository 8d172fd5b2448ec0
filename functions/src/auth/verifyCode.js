import { randomUUID, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE, toRecord } from '@rafaga/domain';
import { createRefusal } from '../common/refusal.js';
import { getSignInCodeRef, hashCode } from './signInRecords.js';

/** Returns a refusal or null. Throwing inside the transaction would roll back the attempt count. */
function consumeCode({ db, config, getNow }, email, code) {
  const codeRef = getSignInCodeRef(db, email);
  const lockedRefusal = createRefusal('code-locked', 'The code has no attempts left');

  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(codeRef);
    const storedCode = snapshot.exists ? toRecord(snapshot) : null;
    if (storedCode === null || storedCode.expiresAt <= getNow()) {
      return createRefusal('code-expired', 'No unexpired code exists for the address');
    }
    if (storedCode.attemptCount >= SIGN_IN_CODE.maxAttemptCount) return lockedRefusal;
    if (timingSafeEqual(storedCode.codeHash, hashCode(config, email, code))) {
      transaction.delete(codeRef);
      return null;
    }

    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(codeRef, { attemptCount });
    if (attemptCount === SIGN_IN_CODE.maxAttemptCount) return lockedRefusal;
    return createRefusal('code-wrong', 'The code does not match', {
      remainingAttemptCount: SIGN_IN_CODE.maxAttemptCount - attemptCount,
    });
  });
}

async function findOrCreateUser(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  return users[0] ?? auth.createUser({ uid: randomUUID(), email, emailVerified: true });
}

export async function verifyCode(dependencies, caller, { email, code }) {
  const refusal = await consumeCode(dependencies, email, code);
  if (refusal) throw refusal;

  const user = await findOrCreateUser(dependencies.auth, email);
  return { token: await dependencies.auth.createCustomToken(user.uid) };
}
