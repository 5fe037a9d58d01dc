import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SHOPS, shopUrl } from '@home-equipment/data/rules/buying';

import EmptyState from '@app/components/EmptyState';
import Page from '@app/components/Page';
import WebPage, { openPage } from '@app/modules/WebPage';
import type { ScreenProps } from '@app/routes';

import { copyAfterFailure } from '../hooks/useBuy';

export default function ShopScreen({
  route,
}: ScreenProps<'Shop'>): ReactElement {
  const { shop, purchase } = route.params;
  const [failure, setFailure] = useState<string>();
  const url = shopUrl(shop, purchase);
  const fail = async (): Promise<void> =>
    setFailure(await copyAfterFailure(shop, purchase));
  async function openOutside(): Promise<void> {
    if (!(await openPage(url))) await fail();
  }
  return (
    <Page
      title={SHOPS[shop].name}
      largeTitle={false}
      scroll={false}
      actions={[
        {
          label: 'Open in the browser',
          icon: 'open-in-new',
          onPress: openOutside,
        },
      ]}
    >
      {failure ? (
        <EmptyState
          icon="cart-off"
          title="The shop did not load"
          message={failure}
          action={{ label: 'Try again', onPress: () => setFailure(undefined) }}
        />
      ) : (
        <WebPage url={url} onError={fail} style={styles.page} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
