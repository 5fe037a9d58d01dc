import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';
import {
  type BlueprintPart,
  fieldsOfFit,
  isIdentified,
} from '@home-equipment/data/rules/blueprint';
import { filterSizes } from '@home-equipment/equipment-catalog/fits/filter-sizes';

import Chips from '@app/components/Chips';
import CustomRow from '@app/components/CustomRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import useConfirm from '@app/hooks/useConfirm';
import { dotted } from '@app/utils/dotted';

import useTapWrite from '../hooks/useTapWrite';
import { codeOf } from '../wording';
import { identifyPart } from '../writes';

interface Props {
  asset: Asset;
  part: BlueprintPart;
  canEdit: boolean;
}

/** The catalogue's numbers and the usual sizes, each taken in one tap. */
export default function PartChoices({
  asset,
  part,
  canEdit,
}: Props): ReactElement {
  const save = useTapWrite();
  const confirm = useConfirm();
  const isKnown = isIdentified(part);
  const offersSizes =
    canEdit &&
    !isKnown &&
    part.slot === 'air-filter' &&
    part.template?.boughtBySize;
  const { ofCabinet, common } = filterSizes(asset);

  async function choose(
    fields: Parameters<typeof identifyPart>[1],
  ): Promise<void> {
    const isAgreed =
      !isKnown ||
      (await confirm({
        title: `Use ${fields.partNumber}?`,
        message: `It takes the place of ${codeOf(part)}.`,
        confirmLabel: 'Use',
      }));
    if (isAgreed)
      await save(identifyPart(part, fields), `${codeOf(fields)} chosen`);
  }

  const sizeGroup = (
    header: string,
    sizes: string[],
    footer: string,
  ): ReactElement => (
    <Group header={header} footer={footer}>
      {sizes.length > 0 && (
        <CustomRow>
          <Chips
            mono
            label={header}
            options={sizes.map(size => ({ value: size, label: size }))}
            onChange={size =>
              choose({ partNumber: '', maker: '', size, origin: 'typed' })
            }
          />
        </CustomRow>
      )}
    </Group>
  );

  return (
    <>
      <Group
        header={isKnown ? 'If yours differs' : 'One of these'}
        footer={
          isKnown
            ? undefined
            : 'Compare with the old part before you choose. Yours may be another.'
        }
      >
        {part.alternatives.map(fit => (
          <Row
            key={fit.partNumber}
            mono="title"
            chevron={false}
            title={dotted(fit.boxName, fit.partNumber)}
            subtitle={dotted(
              fit.detail,
              fit.size,
              fit.note,
              fit.fit === 'exact' && 'Listed for this model',
            )}
            button={canEdit}
            onPress={canEdit ? () => choose(fieldsOfFit(fit)) : undefined}
          />
        ))}
      </Group>
      {offersSizes && (
        <>
          {sizeGroup(
            'Sizes for this cabinet',
            ofCabinet,
            'Which one depends on where the duct joins it.',
          )}
          {sizeGroup(
            'Common sizes',
            common,
            'Tap the one printed on your filter’s edge.',
          )}
        </>
      )}
    </>
  );
}
