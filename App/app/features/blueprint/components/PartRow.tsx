import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CalendarDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import {
  type BlueprintPart,
  FIT_LABELS,
  isIdentified,
  originLabel,
} from '@home-equipment/data/rules/blueprint';
import { formatTimeLeft } from '@home-equipment/data/rules/due';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Row from '@app/components/Row';
import { useToday } from '@app/data';
import useCopy from '@app/hooks/useCopy';
import { dotted } from '@app/utils/dotted';

import useFindPart from '../hooks/useFindPart';
import { codeOf, FIT_TONES, whatIsMissing } from '../wording';

import BuyButton from './BuyButton';

interface Props {
  asset: Asset;
  part: BlueprintPart;
  due?: CalendarDate;
  canEdit: boolean;
}

export default function PartRow({
  asset,
  part,
  due,
  canEdit,
}: Props): ReactElement {
  const navigation = useNavigation();
  const copy = useCopy();
  const today = useToday();
  const { id, assetId, description, partNumber, size, qty, fit } = part;
  const isKnown = isIdentified(part);
  const missing = whatIsMissing(part, canEdit);
  const find = useFindPart(asset, part, canEdit);
  const needsSearch = !part.alternatives.length && !part.template?.boughtBySize;
  const findButton = needsSearch && (
    <Button
      small
      variant="secondary"
      label="Find"
      accessibilityLabel={`Find ${description}`}
      onPress={find}
    />
  );
  const timeLeft =
    due && `${due < today ? '' : 'Due '}${formatTimeLeft(due, today)}`;
  const provenance = dotted(fit && FIT_LABELS[fit], originLabel(part));
  const title = qty > 1 ? `${description} × ${qty}` : description;
  return (
    <Row
      title={title}
      subtitle={isKnown ? undefined : missing}
      accessibilityLabel={[title, codeOf(part) || missing, provenance, timeLeft]
        .filter(Boolean)
        .join(', ')}
      trailing={
        isKnown ? <BuyButton purchase={part} /> : findButton || undefined
      }
      tone={part.alternatives.length ? 'accent' : undefined}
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
          {timeLeft}
        </AppText>
      )}
    </Row>
  );
}
