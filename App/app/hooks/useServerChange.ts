import { type CallApi, useDevice } from '@app/data';

/** Calls a route that changes something, after sending this device's edits, and then fetches the result. */
export default function useServerChange(): CallApi {
  const device = useDevice();
  return async (endpoint, request) => {
    await device.syncNow();
    try {
      return await device.callApi(endpoint, request);
    } finally {
      // A change that was made must not look failed, or it is made twice. The next sync brings it.
      await device.syncNow().catch(() => {});
    }
  };
}
