/** Like the system prompt, a request changes the permission only while it is undetermined. */
export function createFakePermission(options) {
  const state = { permission: 'undetermined', permissionAnswer: 'granted', ...options };

  return {
    state,
    configure(changes) {
      Object.assign(state, changes);
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.permissionAnswer;
      return state.permission;
    },
  };
}
