import { Linking } from 'react-native';

const SIGN_IN_LINK = /^homeequipment:\/\/sign-in\/?#token=([\w-]+)/;

// The system repeats the link that launched the app, also after a sign-out.
let hasReadLaunchLink = false;

/** Hands over each sign-in link's token once. Returns the way to stop. */
export function watchSignInLinks(onToken: (token: string) => void): () => void {
  function read(url: string | null | undefined): void {
    const token = SIGN_IN_LINK.exec(url ?? '')?.[1];
    if (token) onToken(token);
  }
  if (!hasReadLaunchLink) Linking.getInitialURL().then(read, () => {});
  hasReadLaunchLink = true;
  const subscription = Linking.addEventListener('url', ({ url }) => read(url));
  return () => subscription.remove();
}
