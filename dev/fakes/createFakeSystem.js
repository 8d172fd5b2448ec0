export function createFakeSystem() {
  const system = {
    sharedMessages: [],
    directions: [],
    settingsOpenCount: 0,
    async openSettings() {
      system.settingsOpenCount += 1;
      console.info('system.openSettings');
    },
    async openDirections({ lat, lng }) {
      system.directions.push({ lat, lng });
      console.info('system.openDirections', lat, lng);
    },
    async shareText(message) {
      system.sharedMessages.push(message);
      console.info('system.shareText', message);
    },
  };
  return system;
}
