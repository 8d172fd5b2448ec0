export function createAccountApi(client) {
  return {
    deleteUserAccount: () => client.callFunction('deleteUserAccount', {}),
  };
}
