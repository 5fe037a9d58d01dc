import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice } from '@app/data';
import { AttachmentThumbnail, AttachRows } from '@app/features/documents';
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

  async function attach(files: PickedFile[]): Promise<void> {
    for (const file of files)
      onToggle(await device.uploads.keep(draft.values.propertyId, [file]));
  }

  return (
    <Group header="Photos">
      {photoIds.map((documentId, index) => (
        <Row
          key={documentId}
          title={`Photo ${index + 1}`}
          leading={<AttachmentThumbnail documentId={documentId} />}
          chevron={false}
          onPress={() =>
            navigation.navigate('Photo', {
              documentId,
              title: `Photo ${index + 1}`,
            })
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
      {!disabled && <AttachRows multiple onPick={attach} />}
    </Group>
  );
}
