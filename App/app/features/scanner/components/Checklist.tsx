import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { findEquipmentType } from '@home-equipment/equipment-catalog';

import { assetLook } from '@app/assetLook';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import useToast from '@app/hooks/useToast';

import useChecklist from '../hooks/useChecklist';

const SHOWN_AT_FIRST = 3;

/** A typical house's equipment, until each is recorded or skipped. */
export default function Checklist({
  propertyId,
}: {
  propertyId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const toast = useToast();
  const { open, done, setSkipped, setDismissed } = useChecklist(propertyId);
  const [showsAll, setShowsAll] = useState(false);
  if (!open.length) return null;

  async function withUndo(
    message: string,
    set: (isOn: boolean) => Promise<void>,
  ): Promise<void> {
    await set(true);
    toast(message, { action: { label: 'Undo', onPress: () => set(false) } });
  }

  const shown = showsAll ? open : open.slice(0, SHOWN_AT_FIRST);
  return (
    <Group
      title="Walk through the house"
      footer="Tap one to scan its nameplate."
      action={{
        label: 'Hide',
        onPress: () => withUndo('Checklist hidden', setDismissed),
      }}
    >
      {shown.map(({ title, typeKey }) => (
        <Row
          key={typeKey}
          {...assetLook({
            module: findEquipmentType(typeKey)?.module ?? 'other',
            typeKey,
          })}
          title={title}
          accessibilityLabel={`To record: ${title}`}
          onPress={() => navigation.navigate('Scanner', { typeKey })}
          trailing={
            <Button
              small
              variant="secondary"
              label="Skip"
              accessibilityLabel={`Skip ${title}`}
              onPress={() =>
                withUndo(`${title} skipped`, isOn => setSkipped(typeKey, isOn))
              }
            />
          }
        />
      ))}
      <Row
        button={shown.length < open.length}
        title={
          shown.length < open.length
            ? `${open.length - shown.length} more`
            : 'Recorded'
        }
        detail={`${done} of ${done + open.length} done`}
        onPress={
          shown.length < open.length ? () => setShowsAll(true) : undefined
        }
      />
    </Group>
  );
}
