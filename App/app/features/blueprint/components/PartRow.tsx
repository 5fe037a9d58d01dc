import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CalendarDate } from '@home-equipment/data/dates';
import {
  type BlueprintPart,
  FIT_LABELS,
  isIdentified,
  originLabel,
} from '@home-equipment/data/rules/blueprint';
import { formatTimeLeft } from '@home-equipment/data/rules/due';

import AppText from '@app/components/AppText';
import Row from '@app/components/Row';
import { useToday } from '@app/data';
import useCopy from '@app/hooks/useCopy';

import { codeOf, dotted, FIT_TONES } from '../wording';

import BuyButton from './BuyButton';

interface Props {
  part: BlueprintPart;
  due?: CalendarDate;
}

export default function PartRow({ part, due }: Props): ReactElement {
  const navigation = useNavigation();
  const copy = useCopy();
  const today = useToday();
  const { id, assetId, description, partNumber, size, qty, fit } = part;
  const isKnown = isIdentified(part);
  const missing = part.template?.boughtBySize
    ? 'Add its size'
    : 'Add its number';
  const provenance = dotted(fit && FIT_LABELS[fit], originLabel(part));
  const title = qty > 1 ? `${description} × ${qty}` : description;
  return (
    <Row
      title={title}
      subtitle={isKnown ? undefined : missing}
      accessibilityLabel={[title, codeOf(part) || missing, provenance]
        .filter(Boolean)
        .join(', ')}
      trailing={isKnown ? <BuyButton purchase={part} /> : undefined}
      onPress={() => navigation.navigate('Part', { assetId, partId: id })}
      onLongPress={
        isKnown
          ? () => copy(partNumber ? 'Part number' : 'Size', partNumber || size)
          : undefined
      }
    >
      {isKnown && (
        <>
          <AppText mono>{codeOf(part)}</AppText>
          <AppText variant="footnote" tone={fit ? FIT_TONES[fit] : 'neutral'}>
            {provenance}
          </AppText>
        </>
      )}
      {!!due && (
        <AppText variant="footnote" tone={due < today ? 'danger' : 'neutral'}>
          {`${due < today ? '' : 'Due '}${formatTimeLeft(due, today)}`}
        </AppText>
      )}
    </Row>
  );
}
