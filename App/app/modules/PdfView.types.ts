import type { StyleProp, ViewStyle } from 'react-native';

import { DeviceError } from './DeviceError';

export interface PdfViewProps {
  /** The PDF's key in the file store. */
  fileKey: string;
  /** Counts from 1. Changing it jumps there; passing back what `onPageChange` gave does not. */
  page?: number;
  /** Called once the PDF is open, and whenever another page comes into view. */
  onPageChange?: (page: number, pageCount: number) => void;
  onError: (error: DeviceError) => void;
  style?: StyleProp<ViewStyle>;
}

export function unreadablePdf(cause: unknown): DeviceError {
  if (cause instanceof DeviceError) return cause;
  const locked = cause instanceof Error && /password/i.test(cause.message);
  return new DeviceError(
    'failed',
    locked
      ? 'This PDF needs a password. Share it to open it in another app.'
      : 'This PDF could not be opened. It may be damaged.',
    cause,
  );
}
