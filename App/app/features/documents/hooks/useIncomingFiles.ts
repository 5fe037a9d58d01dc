import { useEffect } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

import useToast from '@app/hooks/useToast';
import { watchIncomingFiles } from '@app/modules/incomingFiles';

/** Asks where a file belongs when another app opens it in this one. */
export default function useIncomingFiles(): void {
  const navigation = useNavigation();
  const toast = useToast();
  useEffect(
    () =>
      watchIncomingFiles(
        // Pushed, so that a form which is already open keeps its files.
        file =>
          navigation.dispatch(
            StackActions.push('AddDocuments', { files: [file] }),
          ),
        error => toast(error.message, { tone: 'danger' }),
      ),
    [navigation, toast],
  );
}
