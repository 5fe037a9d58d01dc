import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice } from '@app/data';
import { AttachmentThumbnail } from '@app/features/receipts';
import useToast from '@app/hooks/useToast';
import { pickPhotos, takePhoto } from '@app/modules/camera';
import type { PickedFile } from '@app/modules/pickedFile.types';

import type { EntryDraft } from '../entryDraft';

interface Props {
  draft: EntryDraft;
  photoIds: string[];
  disabled: boolean;
  onToggle: (documentId: string) => void;
}

export default function EntryPhotos({
  draft,
  photoIds,
  disabled,
  onToggle,
}: Props): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const toast = useToast();

  async function attach(pick: () => Promise<PickedFile[]>): Promise<void> {
    try {
      for (const file of await pick())
        onToggle(await device.uploads.keep(draft.values.propertyId, [file]));
    } catch (error) {
      toast((error as Error).message, { tone: 'danger' });
    }
  }

  return (
    <Group header="Photos">
      {photoIds.map((documentId, index) => (
        <Row
          key={documentId}
          title={`Photo ${index + 1}`}
          leading={<AttachmentThumbnail documentId={documentId} />}
          chevron={false}
          onPress={
            draft.values.photoIds.includes(documentId)
              ? () => navigation.navigate('Document', { documentId })
              : undefined
          }
          trailing={
            !disabled && (
              <Button
                small
                variant="secondary"
                label="Remove"
                accessibilityLabel={`Remove photo ${index + 1}`}
                onPress={() => onToggle(documentId)}
              />
            )
          }
        />
      ))}
      {!disabled && (
        <Row
          button
          icon="camera"
          title="Take photo"
          onPress={() => attach(takePhoto)}
        />
      )}
      {!disabled && (
        <Row
          button
          icon="image"
          title="Choose photos"
          onPress={() => attach(() => pickPhotos({ multiple: true }))}
        />
      )}
    </Group>
  );
}
