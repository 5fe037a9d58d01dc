import { phone } from '../phone';

export const nativeLocator = {
  addListener() {},
  removeListeners() {},
  setConfiguration() {},
  getCurrentPosition({ enableHighAccuracy }, found, failed) {
    const { position, locationAllowed } = phone;
    if (!locationAllowed) return failed({ code: 1 });
    if (!position || (position.indoors && enableHighAccuracy))
      return failed({ code: 3 });
    found({
      coords: {
        latitude: position.lat,
        longitude: position.lng,
        accuracy: position.accuracy ?? 10,
      },
    });
  },
};
