const controllers = new Set();

/** Lets a test or the browser console drive the map on screen. */
export const mountedMaps = {
  register(controller) {
    controllers.add(controller);
    return () => {
      controllers.delete(controller);
    };
  },
  getTopmost() {
    const controller = [...controllers].findLast(({ isVisible }) => isVisible());
    if (!controller) throw new Error('No visible MapView is mounted');
    return controller;
  },
};
