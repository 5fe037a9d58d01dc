import { Linking } from 'react-native';

import { readAppLink, type SignInLink } from './appLink';

// The system repeats the link that launched the app, also after a sign-out.
let hasReadLaunchLink = false;

/** Passes a sign-in to the phone app. Null except in a phone's browser. */
export const openInApp: ((token?: string) => void) | null = null;

/** Hands over each sign-in link once. Returns the way to stop. */
export function watchSignInLinks(
  onLink: (link: SignInLink) => void,
): () => void {
  function read(url: string | null | undefined): void {
    const link = readAppLink(url ?? '');
    if (link) onLink(link);
  }
  if (!hasReadLaunchLink) Linking.getInitialURL().then(read, () => {});
  hasReadLaunchLink = true;
  const subscription = Linking.addEventListener('url', ({ url }) => read(url));
  return () => subscription.remove();
}
