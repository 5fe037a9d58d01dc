import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';
import { modelKey } from '@home-equipment/equipment-catalog';
import { supportPageOf } from '@home-equipment/equipment-catalog/support-pages';

import Banner from '@app/components/Banner';
import Gone from '@app/components/Gone';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { useDevice, useRecord } from '@app/data';
import useCopy from '@app/hooks/useCopy';
import usePending from '@app/hooks/usePending';
import useToast from '@app/hooks/useToast';
import { pasteText } from '@app/modules/clipboard';
import { CAN_EMBED_PAGES, openPage } from '@app/modules/WebPage';
import type { ScreenProps } from '@app/routes';

import { type ManualSite, saveManual, siteUrl } from '../manuals';

const TITLE = 'Find the manual';

export default function FindManualScreen({
  route,
}: ScreenProps<'FindManual'>): ReactElement {
  const { data: asset, isPending } = useRecord('asset', route.params.assetId);
  return (
    <Page title={TITLE} loading={isPending}>
      {asset ? <Ways asset={asset} /> : <Gone what="asset" />}
    </Page>
  );
}

function Ways({ asset }: { asset: Asset }): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const copy = useCopy();
  const toast = useToast();
  const { id: assetId, brand, model } = asset;
  const hasModel = Boolean(modelKey(model));

  async function open(site: ManualSite): Promise<void> {
    // Not awaited: a browser opens a tab only straight from the press.
    if (site === 'maker' && hasModel) copy('Model', model);
    if (CAN_EMBED_PAGES) navigation.navigate('ManualSite', { assetId, site });
    else if (!(await openPage(siteUrl(asset, site))))
      toast('The site could not be opened.', { tone: 'danger' });
  }

  const pasted = usePending(async () => {
    const url = /https?:\/\/\S+/i.exec(await pasteText())?.[0];
    if (!url) throw new Error('Copy the link to the PDF first.');
    await saveManual(device, asset, url);
    toast('Manual saved', { tone: 'success' });
    navigation.goBack();
  });

  return (
    <>
      <Group
        footer={
          CAN_EMBED_PAGES
            ? 'A PDF that you open there can be saved to this asset.'
            : 'Download the PDF there, then add it below.'
        }
      >
        {!!supportPageOf(asset) && (
          <Row
            button
            icon="web"
            title={`Open ${brand}’s site`}
            subtitle={
              hasModel ? `Copies ${model}, to paste in its search` : undefined
            }
            onPress={() => open('maker')}
          />
        )}
        <Row
          button
          icon="magnify"
          title="Search the web"
          onPress={() => open('web')}
        />
      </Group>
      <Group header="If you have it">
        {CAN_EMBED_PAGES && (
          <Row
            button
            icon="content-paste"
            title="Paste a link to the PDF"
            busy={pasted.pending}
            onPress={pasted.run}
          />
        )}
        <Row
          button
          icon="folder-outline"
          title="Add a file or photos"
          onPress={() => navigation.navigate('AddDocuments', { assetId })}
        />
      </Group>
      {!!pasted.error && <Banner tone="danger" message={pasted.error} />}
    </>
  );
}
