import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  type BlueprintPart,
  isIdentified,
} from '@home-equipment/data/rules/blueprint';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { codeOf } from '@app/features/blueprint';

/** More than this would push the rest of the form out of sight. */
const SHOWN_AT_FIRST = 4;

interface Props {
  parts: BlueprintPart[];
  partIds: string[];
  disabled: boolean;
  onToggle: (partId: string) => void;
}

export default function EntryParts({
  parts,
  partIds,
  disabled,
  onToggle,
}: Props): ReactElement {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const [chosenAtFirst] = useState(partIds);
  const offered = parts.filter(
    part => chosenAtFirst.includes(part.id) || !(part.dismissed || disabled),
  );
  const shown = offered.filter(
    (part, index) =>
      showsAll || index < SHOWN_AT_FIRST || chosenAtFirst.includes(part.id),
  );
  return (
    <Group
      header="Parts replaced"
      footer={
        disabled ? undefined : 'Their reminders count from this entry’s date.'
      }
    >
      {shown.map(part => [
        <Row
          key={part.id}
          title={part.description}
          subtitle={codeOf(part)}
          mono="subtitle"
          multiple
          checked={partIds.includes(part.id)}
          disabled={disabled}
          onPress={() => onToggle(part.id)}
        />,
        !disabled && partIds.includes(part.id) && !isIdentified(part) && (
          <Row
            key={`${part.id} number`}
            button
            icon="help-circle-outline"
            title="Which part went in?"
            subtitle={`Add the number of the ${part.description.toLowerCase()}`}
            onPress={() =>
              navigation.navigate('EditPart', {
                assetId: part.assetId,
                partId: part.id,
                after: 'replacing',
              })
            }
          />
        ),
      ])}
      {shown.length < offered.length && (
        <Row
          button
          title={`Show ${offered.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}
