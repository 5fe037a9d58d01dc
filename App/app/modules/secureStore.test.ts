import { setItem } from 'react-native-sensitive-info';

import { readSecret, removeSecret, writeSecret } from './secureStore';

test('keeps a secret that can be read with no biometric prompt', async () => {
  await writeSecret('token', 'abc');
  expect(setItem).toHaveBeenCalledWith(
    'token',
    'abc',
    expect.objectContaining({ accessControl: 'none' }),
  );
  expect(await readSecret('token')).toBe('abc');
  await removeSecret('token');
  expect(await readSecret('token')).toBeNull();
});
