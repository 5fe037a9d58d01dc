import type { ReactElement } from 'react';

import { twinSuggestions } from '@home-equipment/data/rules/part-suggestions';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDeviceQuery } from '@app/data';

import type { Blueprint } from '../hooks/useBlueprint';
import useTapWrite from '../hooks/useTapWrite';
import { listTwinIds, modelName } from '../queries';
import { codeOf } from '../wording';
import { acceptSuggestion } from '../writes';

/** Offers the numbers that other units of this model already have. */
export default function TwinParts({
  asset,
  parts,
}: Blueprint): ReactElement | null {
  const save = useTapWrite();
  const model = modelName(asset);
  const { data: twinParts = [] } = useDeviceQuery(
    ['twinParts', asset.id, model],
    ['asset', 'part'],
    async device => {
      const assetId = await listTwinIds(device.sql, asset);
      return assetId.length
        ? device.list('part', { where: { assetId }, orderBy: '-updatedAt' })
        : [];
    },
    { enabled: Boolean(model) },
  );
  const suggestions = twinSuggestions(parts, twinParts);
  if (!suggestions.length) return null;
  return (
    <Group header={`From your other ${asset.model}`}>
      {suggestions.map(suggestion => (
        <Row
          key={suggestion.key}
          title={suggestion.name.description}
          subtitle={codeOf(suggestion.fields)}
          mono="subtitle"
          trailing={
            <Button
              small
              variant="secondary"
              label="Use"
              accessibilityLabel={`Use ${codeOf(suggestion.fields)}`}
              onPress={() =>
                save(
                  acceptSuggestion(asset, suggestion),
                  'Added to the blueprint',
                )
              }
            />
          }
        />
      ))}
    </Group>
  );
}
