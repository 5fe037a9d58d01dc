import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatDate } from '@home-equipment/data/dates';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { formatCents } from '@home-equipment/data/money';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import { costOf } from '@home-equipment/data/rules/costs';
import { countOf } from '@home-equipment/data/words';

import AppText from '@app/components/AppText';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCountsBy, useRecords } from '@app/data';
import { dotted } from '@app/utils/dotted';

const STEP = 15;

interface Props {
  assetId: string;
  /** Latest first. */
  entries: ServiceEntry[];
  receipts: Receipt[];
  parts: BlueprintPart[];
}

export default function Timeline({
  assetId,
  entries,
  receipts,
  parts,
}: Props): ReactElement {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(STEP);
  const { data: partners = [] } = useRecords('partner');
  const { data: photoCounts = {} } = useCountsBy('document', 'serviceEntryId', {
    assetId,
  });
  const shown = entries.slice(0, limit);
  const years = [...new Set(shown.map(entry => entry.date.slice(0, 4)))];

  function rowOf(entry: ServiceEntry): ReactElement {
    const cost = costOf(entry, receipts);
    const linked = receipts.filter(one => one.serviceEntryId === entry.id);
    const photos = photoCounts[entry.id];
    const partner = partners.find(one => one.id === entry.partnerId);
    const extras = dotted(
      ...parts
        .filter(part => entry.partIds.includes(part.id))
        .map(part => part.partNumber || part.description)
        .filter(name => !entry.description.includes(name)),
      linked.length && countOf(linked.length, 'receipt'),
      photos && countOf(photos, 'photo'),
    );
    return (
      <Row
        key={entry.id}
        title={entry.description}
        subtitle={dotted(
          formatDate(entry.date),
          partner?.name ?? entry.formerPartnerName,
        )}
        detail={cost === null ? undefined : formatCents(cost)}
        lines={3}
        onPress={() =>
          navigation.navigate('EditServiceEntry', {
            assetId,
            entryId: entry.id,
          })
        }
      >
        {!!extras && (
          <AppText variant="footnote" tone="neutral">
            {extras}
          </AppText>
        )}
      </Row>
    );
  }

  return (
    <>
      {years.map(year => (
        <Group key={year} header={year}>
          {shown.filter(entry => entry.date.startsWith(year)).map(rowOf)}
          {year === years.at(-1) && entries.length > limit && (
            <Row
              button
              title="Show older entries"
              detail={String(entries.length - limit)}
              onPress={() => setLimit(limit + 4 * STEP)}
            />
          )}
        </Group>
      ))}
    </>
  );
}
