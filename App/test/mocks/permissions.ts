import { phone } from '../phone';

async function request(permission) {
  const allowed = permission.includes('CAMERA')
    ? phone.cameraAllowed
    : phone.locationAllowed;
  return allowed ? 'granted' : 'blocked';
}

export const nativePermissions = {
  request,
  requestMultiple: async permissions =>
    Object.fromEntries(
      await Promise.all(
        permissions.map(async name => [name, await request(name)]),
      ),
    ),
};
