import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice, useUploadStatus } from '@app/data';
import {
  AttachedPhoto,
  AttachRows,
  usePhotoUri,
} from '@app/features/documents';

interface Props {
  propertyId: string;
  documentId: string | null;
  isSaved: boolean;
  isReading: boolean;
  disabled: boolean;
  footer?: string;
  /** Given where the file can be read now. */
  onRead?: () => void;
  onChange: (documentId: string | null) => void;
}

export default function ReceiptFile({
  propertyId,
  documentId,
  isSaved,
  isReading,
  disabled,
  footer,
  onRead,
  onChange,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const device = useDevice();
  const hasPicture = !!usePhotoUri(documentId, 'display');
  const upload = useUploadStatus(documentId);

  if (!documentId) {
    return disabled ? null : (
      <Group footer={footer}>
        <AttachRows
          takesFiles
          onPick={async files =>
            onChange(await device.uploads.keep(propertyId, files))
          }
        />
      </Group>
    );
  }
  const open = (): void =>
    isSaved
      ? navigation.navigate('Document', { documentId })
      : navigation.navigate('Photo', { documentId, title: 'Receipt' });
  const refusal = upload?.state === 'refused' ? upload.message : undefined;
  return (
    <>
      {hasPicture && (
        <AttachedPhoto
          documentId={documentId}
          label="Receipt photo"
          aspectRatio={4 / 3}
          onPress={open}
        />
      )}
      <Group>
        {(!hasPicture || isReading || !!refusal) && (
          <Row
            icon="file-document"
            title={isReading ? 'Reading the receipt…' : 'Receipt attached'}
            subtitle={refusal}
            tone="danger"
            busy={isReading}
            onPress={open}
          />
        )}
        {onRead && !isReading && (
          <Row
            button
            title="Read the receipt"
            detail="1 scan"
            onPress={onRead}
          />
        )}
        {!disabled && (
          <Row button title="Remove file" onPress={() => onChange(null)} />
        )}
      </Group>
    </>
  );
}
