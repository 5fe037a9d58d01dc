import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Document } from '@home-equipment/data/entities/document';

import ActionButton from '@app/components/ActionButton';
import AppText from '@app/components/AppText';
import ProgressBar from '@app/components/ProgressBar';
import Row from '@app/components/Row';
import { useDocumentFile, useUploadStatus } from '@app/data';

import { factsOf, KINDS, PROBLEM_NOTES, titleOf } from '../wording';

interface Props {
  document: Document;
  onMenu: () => void;
}

export default function DocumentRow({ document, onMenu }: Props): ReactElement {
  const navigation = useNavigation();
  const { data: thumbnail } = useDocumentFile(document, 'thumbnail');
  const { icon, iconColor } = KINDS[document.kind];
  const title = titleOf(document);
  return (
    <Row
      title={title}
      subtitle={factsOf(document)}
      lines={2}
      thumbnail={thumbnail?.uri ?? null}
      icon={icon}
      iconColor={iconColor}
      chevron={false}
      onPress={() =>
        navigation.navigate('Document', { documentId: document.id })
      }
      onLongPress={onMenu}
      trailing={
        <ActionButton
          label={`Options for ${title}`}
          icon="dots-horizontal"
          onPress={onMenu}
        />
      }
    >
      {!document.fileKey && <UploadNote documentId={document.id} />}
      {document.problem && (
        <AppText variant="footnote" tone="warning">
          {PROBLEM_NOTES[document.problem]}
        </AppText>
      )}
    </Row>
  );
}

function UploadNote({ documentId }: { documentId: string }): ReactElement {
  const upload = useUploadStatus(documentId);
  if (upload?.state === 'sending')
    return <ProgressBar label="Uploading" progress={upload.progress} />;
  const isRefused = upload?.state === 'refused';
  return (
    <AppText variant="footnote" tone={isRefused ? 'danger' : 'neutral'}>
      {isRefused ? `Not uploaded: ${upload.message}` : 'Waiting to upload'}
    </AppText>
  );
}
