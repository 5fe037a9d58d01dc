import { type ReactElement, useState } from 'react';

import type { Document } from '@home-equipment/data/entities/document';
import { KIND_TITLES } from '@home-equipment/data/rules/blueprint';

import Banner from '@app/components/Banner';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import useToast from '@app/hooks/useToast';
import { compareText } from '@app/utils/compareText';

import type { Blueprint } from '../hooks/useBlueprint';
import useManualOffers from '../hooks/useManualOffers';
import useTapWrite from '../hooks/useTapWrite';
import type { ManualOffer } from '../manualOffers';

import OfferRow, { type Verdict } from './OfferRow';

const SECTIONS: Record<ManualOffer['section'], string> = {
  ...KIND_TITLES,
  task: 'Maintenance',
  accessory: 'Other parts',
};

const MANUAL_ADVICE =
  'A manual can cover several models. Tap a row to check on its page that it is for yours.';
const RECEIPT_ADVICE =
  'A receipt can list parts for other equipment too. Tap a row to check it.';

interface Props {
  blueprint: Blueprint;
  manual: Document;
}

export default function ManualOffers({
  blueprint,
  manual,
}: Props): ReactElement {
  const save = useTapWrite();
  const toast = useToast();
  const { waiting, mismatch, open, rejected, setRejected } = useManualOffers(
    blueprint,
    manual,
  );
  const [search, setSearch] = useState('');
  // A decided row keeps its place, so that a double tap cannot land on the next one.
  const [decided, setDecided] = useState<
    Record<string, { offer: ManualOffer; verdict?: Verdict }>
  >({});
  const report = (error: Error): void =>
    toast(error.message, { tone: 'danger' });

  async function decide(offer: ManualOffer, verdict?: Verdict): Promise<void> {
    if (verdict !== 'accepted') await setRejected([offer.key], !!verdict);
    else if (
      !(await save(
        offer.writes,
        offer.section === 'task' ? 'Reminder set' : 'Added to the blueprint',
      ))
    )
      return;
    setDecided(before => ({ ...before, [offer.key]: { offer, verdict } }));
  }

  const isReceipt = manual.kind === 'receipt';
  const wanted = search.trim().toLowerCase();
  const offers = new Map(
    [...Object.values(decided).map(one => one.offer), ...open].map(offer => [
      offer.key,
      offer,
    ]),
  );
  const shown = [...offers.values()]
    .filter(({ title, value }) =>
      `${title} ${value}`.toLowerCase().includes(wanted),
    )
    .sort((a, b) => compareText(a.title, b.title) || compareText(a.key, b.key));
  const hidden = rejected.map(offer => offer.key).filter(key => !decided[key]);

  return (
    <ListPage
      title={isReceipt ? 'From the receipt' : 'From the manual'}
      search={
        offers.size
          ? { value: search, onChange: setSearch, placeholder: 'Find a part' }
          : undefined
      }
      before={
        mismatch ? (
          <Banner
            tone="warning"
            title={mismatch}
            message="Its parts and intervals may not suit your unit."
          />
        ) : (
          shown.length > 0 && (
            <Banner message={isReceipt ? RECEIPT_ADVICE : MANUAL_ADVICE} />
          )
        )
      }
      sections={Object.entries(SECTIONS).map(([key, header]) => ({
        key,
        header,
        items: shown.filter(offer => offer.section === key),
      }))}
      keyOf={offer => offer.key}
      renderRow={offer => (
        <OfferRow
          offer={offer}
          manualId={manual.id}
          verdict={decided[offer.key]?.verdict}
          onDecide={verdict => decide(offer, verdict).catch(report)}
        />
      )}
      empty={
        <EmptyState
          icon="book-open-variant"
          title={
            waiting
              ? 'Not read yet'
              : `Nothing ${wanted ? 'found' : 'to review'}`
          }
          message={
            waiting ??
            'You can still add a part by photographing or typing its number.'
          }
        />
      }
      after={
        hidden.length > 0 && (
          <Group>
            <Row
              button
              title={`Bring back ${hidden.length} rejected`}
              onPress={() => setRejected(hidden, false).catch(report)}
            />
          </Group>
        )
      }
    />
  );
}
