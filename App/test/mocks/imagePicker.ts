import { phone } from '../phone';

async function choose() {
  const files = phone.photoChoices.shift();
  if (!files) return { didCancel: true };
  return {
    assets: files.map(({ uri, name, mime, size }) => ({
      uri,
      fileName: name,
      type: mime,
      fileSize: size,
    })),
  };
}

export const launchImageLibrary = jest.fn(choose);
export const launchCamera = jest.fn(async () =>
  phone.hasCamera ? choose() : { errorCode: 'camera_unavailable' },
);
