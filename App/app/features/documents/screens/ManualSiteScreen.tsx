import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useMutation } from '@tanstack/react-query';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import Banner from '@app/components/Banner';
import EmptyState from '@app/components/EmptyState';
import Gone from '@app/components/Gone';
import Page from '@app/components/Page';
import { useDevice, useRecord } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import useToast from '@app/hooks/useToast';
import WebPage, { openPage } from '@app/modules/WebPage';
import type { ScreenProps } from '@app/routes';

import { saveManual, siteUrl } from '../manuals';

const TITLE = 'Manual';

export default function ManualSiteScreen({
  route: { params },
}: ScreenProps<'ManualSite'>): ReactElement {
  const { data: asset, isPending } = useRecord('asset', params.assetId);
  if (asset)
    return <Site asset={asset} url={siteUrl(asset, params.site ?? 'maker')} />;
  return (
    <Page title={TITLE} loading={isPending}>
      <Gone what="asset" />
    </Page>
  );
}

function Site({ asset, url }: { asset: Asset; url: string }): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const shown = useRef(url);
  const [failure, setFailure] = useState<string>();
  const save = useMutation({
    networkMode: 'always',
    mutationFn: (pdf: string) => saveManual(device, asset, pdf),
    onSuccess() {
      toast('Manual saved', { tone: 'success' });
      // Past "Find the manual" too, unless the user has left already.
      if (navigation.isFocused()) navigation.dispatch(StackActions.pop(2));
    },
  });

  async function offer(pdf: string): Promise<void> {
    const isWanted =
      !save.isPending &&
      (await confirm({
        title: `Save this PDF to ${assetTitle(asset)}?`,
        message: pdf.replace(/[?#].*/, ''),
        confirmLabel: 'Save',
      }));
    if (isWanted) save.mutate(pdf);
  }

  return (
    <Page
      title={TITLE}
      largeTitle={false}
      scroll={false}
      actions={[
        // For a PDF whose address does not say that it is one.
        {
          label: 'Save this PDF',
          icon: 'download',
          disabled: save.isPending,
          onPress: () => save.mutate(shown.current),
        },
        {
          label: 'Open in the browser',
          icon: 'open-in-new',
          onPress: () => openPage(shown.current),
        },
      ]}
    >
      {save.isPending && <Banner message="Saving the manual…" />}
      {save.error && <Banner tone="danger" message={save.error.message} />}
      {failure ? (
        <EmptyState
          icon="web-off"
          title="The site did not load"
          message={failure}
          action={{ label: 'Try again', onPress: () => setFailure(undefined) }}
        />
      ) : (
        <WebPage
          url={url}
          onPdf={offer}
          onAddress={address => (shown.current = address)}
          onError={error => setFailure(error.message)}
          style={styles.page}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
