import { phone } from '../phone';

function choose() {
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

export const nativePicker = {
  launchImageLibrary: jest.fn((_options, done) => done(choose())),
  launchCamera: jest.fn((_options, done) =>
    done(phone.hasCamera ? choose() : { errorCode: 'camera_unavailable' }),
  ),
};
