import type { ReactElement } from 'react';

import Block from '@app/components/Block';
import Photo from '@app/components/Photo';
import { useDocumentFile, useRecord } from '@app/data';

export default function PartPhoto({
  id,
  onPress,
}: {
  id: string;
  onPress?: () => void;
}): ReactElement {
  const { data: document } = useRecord('document', id);
  const { data: file } = useDocumentFile(document ?? { id }, 'display');
  return (
    <Block>
      <Photo
        uri={file?.uri}
        label="Photo of the part"
        aspectRatio={2}
        fit="contain"
        onPress={onPress}
      />
    </Block>
  );
}
