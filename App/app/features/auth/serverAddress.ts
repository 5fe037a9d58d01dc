import { Platform } from 'react-native';

import { z } from 'zod';

// What network_security_config.xml and Info.plist let through unencrypted.
const LOCAL_NAME = /^localhost$|\.(local|home\.arpa)$/;
const NUMBER_OR_BARE_NAME = /^[\d.]+$|^[^.]+$/;

/** The system would block it, and the failure would look like having no connection. */
function isBlocked(address: string): boolean {
  const host = /^http:\/\/([^/:]+)/.exec(address.toLowerCase())?.[1];
  if (!host || LOCAL_NAME.test(host)) return false;
  if (Platform.OS === 'ios') return !NUMBER_OR_BARE_NAME.test(host);
  return Platform.OS === 'android' && !__DEV__;
}

/** Android looks up .local names from version 12 (API level 31). */
function isUnknownName(address: string): boolean {
  return (
    Platform.OS === 'android' &&
    Platform.Version < 31 &&
    /^https?:\/\/[^/:]+\.local([/:]|$)/i.test(address)
  );
}

export const serverAddress = z
  .string()
  .trim()
  .regex(/^https?:\/\/[^\s/]\S*$/i, 'Start with https:// or http://')
  .refine(
    address => !isBlocked(address),
    'This phone needs https:// here, or a name that ends in .local or .home.arpa',
  )
  .refine(
    address => !isUnknownName(address),
    'Android finds .local names only from version 12. Use another name for the server',
  )
  .transform(address => address.replace(/\/+$/, ''));
