/** Each call resolves to `{ ride }`, the stored record; `createRide` adds `participation`. */
export function createOrganiserApi(client) {
  return {
    createRide: (input) => client.callFunction('createRide', input),
    updateRide: (input) => client.callFunction('updateRide', input),
    cancelRide: (input) => client.callFunction('cancelRide', input),
    removeParticipant: (input) => client.callFunction('removeParticipant', input),
    resignGuideRole: (input) => client.callFunction('resignGuideRole', input),
  };
}
