import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  type BlueprintPart,
  FIT_LABELS,
  isIdentified,
  type ListedFit,
  originLabel,
} from '@home-equipment/data/rules/blueprint';

import DetailRow from '@app/components/DetailRow';
import Group from '@app/components/Group';
import { dotted } from '@app/utils/dotted';

import { FIT_TONES } from '../wording';

/** More would push Buy out of sight. */
const NUMBERS_AT_FIRST = 4;

function groundOf({ fit, listedModel, maker }: ListedFit): string {
  if (fit === 'range') return `One of ${maker}’s parts for this job`;
  return /[*?[]/.test(listedModel)
    ? 'Used in this series'
    : `Listed for ${listedModel}`;
}

/** A part's number, and what vouches for it. */
export default function PartFacts({
  part,
}: {
  part: BlueprintPart;
}): ReactElement {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const numbers = showsAll
    ? part.replaces
    : part.replaces.slice(0, NUMBERS_AT_FIRST);
  const hidden = part.replaces.length - numbers.length;
  const { template, listing, fit, manualId, manualPage } = part;
  if (!isIdentified(part)) {
    return (
      <Group>
        {!part.alternatives.length && (
          <DetailRow label="Part number" value="" placeholder="Not known yet" />
        )}
        <DetailRow label="What it does" value={template?.purpose} />
        <DetailRow label="Where to find it" value={template?.whereToFind} />
      </Group>
    );
  }
  const openManual = manualId
    ? () =>
        navigation.navigate('Document', {
          documentId: manualId,
          page: manualPage ?? undefined,
        })
    : undefined;
  return (
    <Group footer={template?.purpose}>
      <DetailRow label="On the box" value={listing?.boxName} />
      <DetailRow
        mono
        label="Part number"
        value={part.partNumber}
        hint={dotted(listing?.detail, listing?.note)}
      />
      <DetailRow mono label="Size" value={part.size} />
      <DetailRow label="Maker" value={part.maker} />
      <DetailRow
        label="Quantity"
        value={part.qty > 1 ? String(part.qty) : ''}
      />
      <DetailRow
        mono
        label="Also numbered"
        value={numbers.join(', ')}
        hint={hidden ? `and ${hidden} more` : undefined}
        onPress={hidden ? () => setShowsAll(true) : undefined}
      />
      <DetailRow
        label="Fit"
        value={fit && FIT_LABELS[fit]}
        placeholder="Not confirmed"
        tone={fit ? FIT_TONES[fit] : undefined}
        hint={
          listing
            ? `${groundOf(listing)}. Source: ${listing.source.title}`
            : undefined
        }
      />
      <DetailRow
        label="Came from"
        value={originLabel(part)}
        onPress={openManual}
      />
    </Group>
  );
}
