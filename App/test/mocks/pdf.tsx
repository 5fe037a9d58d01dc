// Opens any file that starts with "%PDF". Scroll it with fireEvent(getByTestId('pdf'), 'pageChanged', page, count).
import { fileURLToPath } from 'node:url';

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Text, View } from 'react-native';

import { disk, phone } from '../phone';

export default function Pdf({ ref, ...props }) {
  const [page, setPage] = useState(props.page);
  useImperativeHandle(ref, () => ({ setPage }));
  const show = useEffectEvent(() => {
    if (
      !disk
        .readFileSync(fileURLToPath(props.source.uri), 'latin1')
        .toString()
        .startsWith('%PDF')
    ) {
      return props.onError(new Error('Load pdf failed.'));
    }
    props.onPageChanged(page, phone.pdfPageCount);
  });
  useEffect(() => void show(), [page]);
  return (
    <View testID="pdf" {...props}>
      <Text>PDF page {page}</Text>
    </View>
  );
}
