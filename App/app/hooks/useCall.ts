import { Linking } from 'react-native';

import useToast from './useToast';

/** Opens the dialler with a phone number as people write it. */
export default function useCall(): (phone: string) => Promise<void> {
  const toast = useToast();
  return async phone => {
    // An extension's digits are no part of the number.
    const dialled = phone.replace(/(x|ext)\W*\d+$|[^\d+]/gi, '');
    await Linking.openURL(`tel:${dialled}`).catch(() =>
      toast(`This device cannot call ${phone}.`, { tone: 'danger' }),
    );
  };
}
