import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

export function createSessionApi(client) {
  return {
    requestCode: (email, language) => client.callFunction('requestCode', { email, language }),

    async signInWithCode(email, code) {
      const { token } = await client.callFunction('verifyCode', { email, code });
      await client.awaitResponse(signInWithCustomToken(client.auth, token));
    },

    signOut: () => signOut(client.auth),

    subscribeToProfileId: (onProfileId) =>
      onAuthStateChanged(client.auth, (user) => onProfileId(user?.uid ?? null)),
  };
}
