import type { ReactElement } from 'react';

import Group from '@app/components/Group';
import Icon from '@app/components/Icon';
import ProgressBar from '@app/components/ProgressBar';
import Row from '@app/components/Row';
import Spinner from '@app/components/Spinner';
import { useUploadStatus } from '@app/data';

import type { Step } from '../types';

const STEPS: [Step, string][] = [
  ['sending', 'Sending the photo'],
  ['locating', 'Checking the home base'],
  ['reading', 'Reading the plate'],
];

export default function ReadingProgress({
  step,
  photoId,
}: {
  step: Step;
  photoId?: string | null;
}): ReactElement {
  const upload = useUploadStatus(photoId);
  const reached = STEPS.findIndex(([name]) => name === step);
  return (
    <Group>
      {STEPS.map(([name, title], i) => (
        <Row
          key={name}
          title={title}
          trailing={
            i === reached ? (
              <Spinner />
            ) : (
              i < reached && (
                <Icon name="check-circle" size={22} tone="success" />
              )
            )
          }
        >
          {name === 'sending' && upload?.state === 'sending' && (
            <ProgressBar label="Photo sent" progress={upload.progress} />
          )}
        </Row>
      ))}
    </Group>
  );
}
