import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Block from '@app/components/Block';
import Photo from '@app/components/Photo';

import useNameplateUri from '../hooks/useNameplateUri';

export default function NameplatePhoto({
  documentId,
}: {
  documentId: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Block>
      <Photo
        uri={useNameplateUri(documentId, 'display')}
        label="Nameplate photo"
        onPress={() => navigation.navigate('NameplatePhoto', { documentId })}
      />
    </Block>
  );
}
