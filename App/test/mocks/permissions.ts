import { phone } from '../phone';

export const { PERMISSIONS, RESULTS } = jest.requireActual(
  'react-native-permissions/mock',
);

export async function request(permission) {
  const allowed = permission.includes('CAMERA')
    ? phone.cameraAllowed
    : phone.locationAllowed;
  return allowed ? RESULTS.GRANTED : RESULTS.BLOCKED;
}

export async function requestMultiple(permissions) {
  return Object.fromEntries(
    await Promise.all(
      permissions.map(async name => [name, await request(name)]),
    ),
  );
}
