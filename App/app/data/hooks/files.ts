import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { FileVariant } from '@home-equipment/data/entities/document';

import { useDevice } from '../contexts';
import type { DocumentFile, LocalFile } from '../engine/downloads';
import { readUploads } from '../engine/uploadRows';

import { useDeviceQuery } from './records';
import { useWatched } from './useWatched';

/** `data` is null where the document has no such file yet. A kept file that has no document needs only `{ id }`. */
export function useDocumentFile(
  document: DocumentFile | null | undefined,
  variant: FileVariant,
): UseQueryResult<LocalFile | null> {
  const { downloads } = useDevice();
  return useQuery({
    queryKey: ['file', document?.id, variant, document?.fileKey],
    queryFn: async () => (document ? downloads.open(document, variant) : null),
    // The device's own copy stays on screen while the server's is fetched.
    placeholderData: (shown, query) =>
      query?.queryKey[1] === document?.id ? shown : undefined,
  });
}

export type UploadStatus =
  | { state: 'waiting' }
  | { state: 'sending'; progress: number }
  | { state: 'refused'; message: string };

/** Null where this device has nothing to send for the document. */
export function useUploadStatus(
  documentId: string | null | undefined,
): UploadStatus | null {
  const progress = useWatched(useDevice().uploads.progress)[documentId ?? ''];
  const { data: unsent } = useDeviceQuery(['unsent'], ['queue'], ({ sql }) =>
    readUploads(sql, "state IN ('queued', 'refused')"),
  );
  if (progress !== undefined) return { state: 'sending', progress };
  const upload = unsent?.find(one => one.documentId === documentId);
  if (!upload) return null;
  return upload.refusal
    ? { state: 'refused', message: upload.refusal.message }
    : { state: 'waiting' };
}

export interface OfflineFiles {
  /** Of the `total` documents that have a file, how many are on the device. */
  kept: number;
  total: number;
  isKeeping: boolean;
  error: Error | null;
  keepAll(): void;
}

export function useOfflineFiles(assetId: string): OfflineFiles {
  const { downloads } = useDevice();
  const { data = { kept: 0, total: 0 } } = useDeviceQuery(
    ['offlineFiles', assetId],
    ['document', 'files'],
    () => downloads.countOffline(assetId),
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => downloads.keepOffline(assetId),
  });
  return { ...data, isKeeping: isPending, error, keepAll: () => mutate() };
}
