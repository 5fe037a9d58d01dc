import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Document } from '@home-equipment/data/entities/document';
import { countOf } from '@home-equipment/data/words';

import Row from '@app/components/Row';
import { DOCUMENT_LOOKS, documentTitle } from '@app/features/documents';

import type { Blueprint } from '../hooks/useBlueprint';
import useManualOffers from '../hooks/useManualOffers';

interface Props {
  blueprint: Blueprint;
  manual: Document;
}

export default function ManualRow({ blueprint, manual }: Props): ReactElement {
  const navigation = useNavigation();
  const { waiting, mismatch, open } = useManualOffers(blueprint, manual);
  const found = open.length
    ? `${countOf(open.length, 'suggestion')} to review`
    : 'Nothing left to review';
  return (
    <Row
      icon={DOCUMENT_LOOKS[manual.kind].icon}
      iconColor={DOCUMENT_LOOKS[manual.kind].iconColor}
      lines={2}
      title={documentTitle(manual)}
      subtitle={waiting ?? mismatch ?? found}
      tone={mismatch ? 'warning' : open.length ? 'accent' : 'neutral'}
      onPress={() =>
        navigation.navigate('ManualParts', {
          assetId: blueprint.asset.id,
          documentId: manual.id,
        })
      }
    />
  );
}
