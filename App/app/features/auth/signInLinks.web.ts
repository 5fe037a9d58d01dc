import { SIGN_IN_PAGE } from '@home-equipment/data/api/auth';

import { appLink, type SignInLink } from './appLink';

function phoneSystem(): 'ios' | 'android' | null {
  const { userAgent, maxTouchPoints } = navigator;
  if (/Android/.test(userAgent)) return 'android';
  // An iPad calls itself a Mac.
  const isIpad = /Macintosh/.test(userAgent) && maxTouchPoints > 1;
  return isIpad || /iPhone|iPad/.test(userAgent) ? 'ios' : null;
}

const system = phoneSystem();

/** Passes a sign-in to the phone app. Null except in a phone's browser. */
export const openInApp =
  system &&
  ((token?: string): void =>
    window.location.assign(
      appLink({ server: window.location.origin, token }, system),
    ));

/** Hands over each sign-in link once, and clears it from the address. Returns the way to stop. */
export function watchSignInLinks(
  onLink: (link: SignInLink) => void,
): () => void {
  function read(): void {
    const { pathname, hash } = window.location;
    if (pathname !== SIGN_IN_PAGE) return;
    window.history.replaceState(null, '', '/');
    const token = new URLSearchParams(hash.slice(1)).get('token');
    if (token) onLink({ token });
  }
  read();
  window.addEventListener('hashchange', read);
  return () => window.removeEventListener('hashchange', read);
}
