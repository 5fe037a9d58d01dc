/** What the web app hands over to the phone app. */
export interface SignInLink {
  server?: string;
  token?: string;
}

const SCHEME = 'homeequipment';
const ANDROID_APP = 'com.homeequipment.app';
const APP_LINK = new RegExp(`^${SCHEME}://sign-in/?[?#](.*)`);

export function appLink(link: SignInLink, system: 'ios' | 'android'): string {
  const fields = Object.entries(link).filter(([, value]) => value);
  const target = `sign-in?${new URLSearchParams(fields)}`;
  // Any app can claim a scheme. Android can be told which one is meant; iOS names it to the user.
  return system === 'android'
    ? `intent://${target}#Intent;scheme=${SCHEME};package=${ANDROID_APP};end`
    : `${SCHEME}://${target}`;
}

/** Null unless it is a sign-in link. Any page can open one, so it proves nothing. */
export function readAppLink(url: string): SignInLink | null {
  const fields = new URLSearchParams(APP_LINK.exec(url)?.[1] ?? '');
  const server = fields.get('server') || undefined;
  const token = fields.get('token') || undefined;
  // A bare origin, so that what the user is asked about is where the app would connect.
  if (server && !/^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d+)?$/.test(server))
    return null;
  return server || token ? { server, token } : null;
}
