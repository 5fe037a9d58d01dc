import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatDate } from '@home-equipment/data/dates';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { formatCents } from '@home-equipment/data/money';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import {
  costOf,
  disputedTotal,
  receiptsOf,
  typedCostOf,
} from '@home-equipment/data/rules/costs';
import { visitKey } from '@home-equipment/data/rules/visits';
import { countOf } from '@home-equipment/data/words';

import AppText from '@app/components/AppText';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCountsBy, useRecords } from '@app/data';
import { dotted } from '@app/utils/dotted';

import type { Log } from '../readLog';

const STEP = 15;

interface Props {
  assetId: string;
  log: Log;
  parts: BlueprintPart[];
}

export default function Timeline({
  assetId,
  log: { entries, visits, receipts, titles },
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
    const visit = visits[visitKey(entry)] ?? [entry];
    const linked = receiptsOf(visit, receipts);
    const disputed = disputedTotal(visit, receipts);
    const whole = typedCostOf(visit);
    const otherUnits = visit.flatMap(one => titles.get(one.assetId) ?? []);
    const photos = photoCounts[entry.id];
    const partner = partners.find(one => one.id === entry.partnerId);
    const extras = dotted(
      entry.isWarrantyClaim && 'Warranty claim',
      otherUnits.length && `With ${otherUnits.join(', ')}`,
      otherUnits.length && whole !== null && `${formatCents(whole)} in all`,
      ...parts
        .filter(part => entry.partIds.includes(part.id))
        .map(part => part.partNumber || part.description)
        .filter(name => !entry.description.includes(name)),
      linked.length && countOf(linked.length, 'receipt'),
      photos && countOf(photos, 'photo'),
    );
    const question =
      disputed !== null &&
      `Its receipts total ${formatCents(disputed)}. Choose which counts.`;
    const subtitle = dotted(
      formatDate(entry.date),
      partner?.name ?? entry.formerPartnerName,
    );
    const detail = cost === null ? undefined : formatCents(cost);
    return (
      <Row
        key={entry.id}
        title={entry.description}
        subtitle={subtitle}
        detail={detail}
        accessibilityLabel={[
          entry.description,
          subtitle,
          detail,
          extras,
          question,
        ]
          .filter(Boolean)
          .join(', ')}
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
        {!!question && (
          <AppText variant="footnote" tone="warning">
            {question}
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
