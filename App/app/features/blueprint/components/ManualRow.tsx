import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Document } from '@home-equipment/data/entities/document';
import { countOf } from '@home-equipment/data/words';

import Row from '@app/components/Row';

import type { Blueprint } from '../hooks/useBlueprint';
import useManualOffers from '../hooks/useManualOffers';

interface Props {
  blueprint: Blueprint;
  manual: Document;
}

export default function ManualRow({ blueprint, manual }: Props): ReactElement {
  const navigation = useNavigation();
  const { waiting, open } = useManualOffers(blueprint, manual);
  const found = open.length
    ? `${countOf(open.length, 'suggestion')} to review`
    : 'Nothing new in it';
  return (
    <Row
      icon="book-open-variant"
      iconColor="orange"
      title={manual.title || 'Manual'}
      subtitle={waiting ?? found}
      tone={open.length ? 'accent' : 'neutral'}
      onPress={() =>
        navigation.navigate('ManualParts', {
          assetId: blueprint.asset.id,
          documentId: manual.id,
        })
      }
    />
  );
}
