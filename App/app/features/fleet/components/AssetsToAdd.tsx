import type { ReactElement } from 'react';

import type {
  ImportPreview,
  ValidRow,
} from '@home-equipment/data/csv/import-assets';
import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { MODULE_NAMES } from '@home-equipment/data/modules';
import { countOf } from '@home-equipment/data/words';

import Row from '@app/components/Row';
import { useProperties } from '@app/data';
import { MODULE_LOOKS } from '@app/theme';
import { dotted } from '@app/utils/dotted';

import LongGroup from './LongGroup';

export default function AssetsToAdd({
  preview: { assets, layout },
}: {
  preview: ImportPreview;
}): ReactElement {
  const properties = useProperties();

  function renderAsset({ row, fields, property }: ValidRow): ReactElement {
    const facts = [
      properties.find(one => one.id === fields.propertyId)?.name ?? property,
      fields.place,
      MODULE_NAMES[fields.module],
      !assetTitle(fields).includes(fields.model) && fields.model,
      fields.installDate && `Installed ${formatDate(fields.installDate)}`,
      fields.retiredOn && 'Retired',
    ];
    return (
      <Row
        key={row}
        {...MODULE_LOOKS[fields.module]}
        title={assetTitle(fields)}
        subtitle={dotted(...facts)}
        detail={`Row ${row}`}
      />
    );
  }

  return (
    <LongGroup
      header={`${countOf(assets.length, 'asset')} to add`}
      footer={
        layout.length
          ? `Headings and totals are no assets: row ${layout.map(({ row }) => row).join(', ')}.`
          : undefined
      }
      items={assets}
      renderRow={renderAsset}
    />
  );
}
