import { type ReactElement, useState } from 'react';

import { groupBy, partition, sortBy } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import {
  type BlueprintPart,
  isIdentified,
  KIND_TITLES,
} from '@home-equipment/data/rules/blueprint';
import { partDueAt } from '@home-equipment/data/rules/buying';
import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

import type { Blueprint } from '../hooks/useBlueprint';

import PartRow from './PartRow';

interface Entry {
  part: BlueprintPart;
  due?: CalendarDate;
}

const RANKS = { due: 0, known: 1, choice: 2, blank: 3 };

function rankOf({ part, due }: Entry): number {
  if (due) return RANKS.due;
  if (isIdentified(part)) return RANKS.known;
  return part.alternatives.length ? RANKS.choice : RANKS.blank;
}

/** The parts by kind. What falls due and what is known come first, within a kind and among them. */
export default function PartGroups({
  asset,
  parts,
  standings,
  canEdit,
}: Blueprint & { canEdit: boolean }): ReactElement {
  const [isUnfolded, setUnfolded] = useState(false);
  const entries = parts.map(part => ({
    part,
    due: partDueAt(part, standings),
  }));
  const groups = sortBy(
    Object.values(groupBy(entries, ({ part }) => part.kind)),
    [group => !group.some(entry => rankOf(entry) <= RANKS.known)],
  );
  return (
    <>
      {groups.map(group => {
        const kind = group[0]?.part.kind ?? 'wear';
        const known = group.filter(({ part }) => isIdentified(part)).length;
        const sorted = sortBy(group, [rankOf, ({ due }) => due ?? '']);
        const [blank, rest] = partition(
          sorted,
          entry => rankOf(entry) === RANKS.blank,
        );
        const isFolded = kind === 'critical' && blank.length > 1 && !isUnfolded;
        return (
          <Group
            key={kind}
            header={`${KIND_TITLES[kind]} · ${known} of ${group.length} identified`}
          >
            {(isFolded ? rest : sorted).map(({ part, due }) => (
              <PartRow key={part.id} {...{ asset, part, due, canEdit }} />
            ))}
            {isFolded && (
              <Row
                button
                lines={2}
                title={`Show ${countOf(blank.length, 'part')} with no number`}
                subtitle={blank.map(({ part }) => part.description).join(', ')}
                onPress={() => setUnfolded(true)}
              />
            )}
          </Group>
        );
      })}
    </>
  );
}
