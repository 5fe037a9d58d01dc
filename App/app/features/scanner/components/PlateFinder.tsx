import { type ReactElement, useState } from 'react';

import { EQUIPMENT_TYPES } from '@home-equipment/equipment-catalog';

import AppText from '@app/components/AppText';
import ChoiceRow from '@app/components/ChoiceRow';
import CustomRow from '@app/components/CustomRow';
import Group from '@app/components/Group';

import { PLATE_SPOTS, plateSpotOf } from '../plateSpots';

const OPTIONS = EQUIPMENT_TYPES.filter(({ id }) => id in PLATE_SPOTS).map(
  ({ id, name }) => ({ value: id, label: name }),
);

/** Says where a type's plate usually is. */
export default function PlateFinder({
  typeKey,
}: {
  typeKey?: string;
}): ReactElement {
  const [chosen, setChosen] = useState(typeKey ?? null);
  return (
    <Group>
      <ChoiceRow
        label="Where to look"
        options={OPTIONS}
        value={chosen}
        onChange={setChosen}
        placeholder="Choose a type"
      />
      <CustomRow>
        <AppText
          variant="subhead"
          tone={chosen ? undefined : 'neutral'}
          role="status"
        >
          {plateSpotOf(chosen) ??
            'Find the label with the model and serial numbers, and fill the picture with it.'}
        </AppText>
      </CustomRow>
    </Group>
  );
}
