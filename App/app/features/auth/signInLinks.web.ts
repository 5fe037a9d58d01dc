import { SIGN_IN_PAGE } from '@home-equipment/data/api/auth';

/** Hands over each sign-in link's token once, and clears it from the address. Returns the way to stop. */
export function watchSignInLinks(onToken: (token: string) => void): () => void {
  function read(): void {
    const { pathname, hash } = window.location;
    if (pathname !== SIGN_IN_PAGE) return;
    window.history.replaceState(null, '', '/');
    const token = new URLSearchParams(hash.slice(1)).get('token');
    if (token) onToken(token);
  }
  read();
  window.addEventListener('hashchange', read);
  return () => window.removeEventListener('hashchange', read);
}
