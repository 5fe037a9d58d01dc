import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { TRIAL_DAYS } from '@home-equipment/data/rules/plans';

import Banner from '@app/components/Banner';
import ChoiceField from '@app/components/ChoiceField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TextField from '@app/components/TextField';
import { useAccount } from '@app/data';

import useHomeBase from '../hooks/useHomeBase';
import type { PropertyForm } from '../hooks/usePropertyForm';
import { KIND_NAMES } from '../kinds';

const KINDS = Object.entries(KIND_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export default function PropertyFields({
  form: { control, setValue },
}: {
  form: PropertyForm;
}): ReactElement {
  const { locate, isLocating, problem } = useHomeBase();
  const { plan, trialStartedAt } = useAccount().user;
  const trialNote =
    plan === 'free' && !trialStartedAt
      ? ` Locking starts your free ${TRIAL_DAYS}-day trial.`
      : '';
  const isLocked = typeof useWatch({ control, name: 'lat' }) === 'number';

  async function lock(): Promise<void> {
    const position = await locate(isLocked);
    if (!position) return;
    setValue('lat', position.lat, { shouldDirty: true });
    setValue('lng', position.lng, { shouldDirty: true });
  }

  return (
    <>
      <Group>
        <TextField
          control={control}
          name="name"
          kind="name"
          label="Name"
          placeholder="Such as Home or Unit 4"
        />
        <TextField
          control={control}
          name="address"
          kind="name"
          label="Address"
          placeholder="Optional"
          autoComplete="street-address"
        />
        <ChoiceField
          control={control}
          name="kind"
          label="Type"
          options={KINDS}
        />
      </Group>
      <Group
        header="Home base"
        footer={`Lock it while you are at the property. Reading nameplates and the other AI features wait for the lock.${trialNote}`}
      >
        {isLocked && (
          <Row
            title="Location found"
            icon="map-marker-check"
            iconColor="green"
          />
        )}
        <Row
          button
          title={isLocked ? 'Re-lock home base' : 'Lock home base'}
          icon="crosshairs-gps"
          iconColor="blue"
          busy={isLocating}
          onPress={lock}
        />
      </Group>
      {!!problem && (
        <Banner
          tone="warning"
          message={`${problem} You can save now and lock later.`}
        />
      )}
    </>
  );
}
