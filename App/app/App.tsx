import type { ReactElement } from 'react';

import InterfaceProvider from '@app/components/InterfaceProvider';
import { DataProvider } from '@app/data';
import RootNavigator from '@app/navigation/RootNavigator';

export default function App(): ReactElement {
  return (
    <DataProvider>
      <InterfaceProvider>
        <RootNavigator />
      </InterfaceProvider>
    </DataProvider>
  );
}
