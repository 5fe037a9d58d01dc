import type { ReactElement } from 'react';

import { sampleCsv } from '@home-equipment/data/csv/export-assets';

import TaskRow from '@app/components/TaskRow';
import { fileStore } from '@app/modules/fileStore';
import { shareFile } from '@app/modules/share';

const KEY = 'samples/assets.csv';

async function shareSample(): Promise<void> {
  await fileStore.write(KEY, sampleCsv());
  await shareFile(KEY, { name: 'Sample assets.csv', mime: 'text/csv' });
}

export default function SampleFileRow(): ReactElement {
  return (
    <TaskRow
      title="Get a sample file"
      icon="file-download-outline"
      task={shareSample}
    />
  );
}
