import type { StyleProp, ViewStyle } from 'react-native';

import type { DeviceError } from './DeviceError';

export interface WebPageProps {
  url: string;
  /** The page could not be reached, or its server answered with an error. */
  onError: (error: DeviceError) => void;
  /** A link to a PDF was followed. Given, the PDF is not shown. */
  onPdf?: (url: string) => void;
  /** The address of the page that is now shown. */
  onAddress?: (url: string) => void;
  style?: StyleProp<ViewStyle>;
}

export const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url);
