import type { ManualFindings } from '../api/blueprint';
import type { Part, PartFields } from '../entities/part';
import { plainCode } from '../words';

import { type BlueprintPart, isIdentified } from './blueprint';

/** A number from elsewhere, which the user can accept. */
export interface PartSuggestion {
  key: string;
  page?: number;
  /** Neither a filter, a wear part nor a critical one, such as a handle. */
  isAccessory?: boolean;
  /** The empty place that it fills. Without one it becomes a part of its own. */
  target: BlueprintPart | undefined;
  name: Pick<PartFields, 'description' | 'kind'>;
  fields: Partial<PartFields>;
}

/** Without what follows a comma or bracket, and with the spellings that makers differ on made one. */
function headOf(name: string): string {
  const [head = ''] = name.toLowerCase().split(/[,(]/);
  return ` ${head.trim()}`
    .replace(/ (?:assembly|assy|ass'y)\.?$/, '')
    .replace('ignitor', 'igniter')
    .replace(/s$/, '');
}

/** The last words decide: an "igniter bracket" is no igniter. */
export function endsWithName(
  phrase: string,
  { description }: Pick<Part, 'description'>,
): boolean {
  return (
    !/[,(]/.test(description) && headOf(phrase).endsWith(headOf(description))
  );
}

function lacks(
  blueprint: BlueprintPart[],
  field: 'partNumber' | 'size',
  value: string,
): boolean {
  return !blueprint.some(part =>
    [part[field], ...(part.listing?.replaces ?? [])].some(
      known => plainCode(known) === plainCode(value),
    ),
  );
}

/** What a manual or a receipt would add to a blueprint. Nothing that is already known is offered or overwritten. */
export function manualSuggestions(
  blueprint: BlueprintPart[],
  manualId: string,
  { parts, filterSizes }: ManualFindings,
): PartSuggestion[] {
  const open = blueprint.filter(
    part =>
      !part.dismissed && (!isIdentified(part) || part.manualId === manualId),
  );
  const cite = (manualPage: number): Partial<PartFields> => ({
    origin: 'manual',
    manualId,
    manualPage,
  });
  const bySize = open.find(
    part => part.kind === 'filter' && part.template?.boughtBySize && !part.size,
  );
  return [
    ...filterSizes
      .filter(({ size }) => lacks(blueprint, 'size', size))
      .map(({ size, page }): PartSuggestion => ({
        key: `size:${size}`,
        target: bySize,
        name: { description: bySize?.description ?? 'Filter', kind: 'filter' },
        page,
        // A part that has a number keeps that number's page.
        fields: { size, ...(!bySize?.partNumber && cite(page)) },
      })),
    ...parts
      .filter(({ partNumber }) => lacks(blueprint, 'partNumber', partNumber))
      .map(
        ({
          partNumber,
          description,
          kind,
          page,
          maker,
          discontinued,
        }): PartSuggestion => ({
          key: `part:${partNumber}`,
          isAccessory: kind === 'accessory',
          page,
          // A number that cannot be bought leaves the place open for one that can.
          target: discontinued
            ? undefined
            : open.find(
                part => !part.partNumber && endsWithName(description, part),
              ),
          name: {
            description:
              description.slice(0, 175) +
              (discontinued ? ' (no longer available)' : ''),
            kind: kind === 'accessory' ? 'wear' : kind,
          },
          fields: {
            partNumber,
            ...(maker && { maker }),
            fitConfirmed: false,
            ...cite(page),
          },
        }),
      ),
  ];
}

/** What the parts of other units of the same model would add to a blueprint. */
export function twinSuggestions(
  blueprint: BlueprintPart[],
  twinParts: Part[],
): PartSuggestion[] {
  const found = new Map<string, PartSuggestion>();
  for (const twin of twinParts) {
    if (twin.dismissed || !isIdentified(twin)) continue;
    const {
      description,
      kind,
      partNumber,
      maker,
      size,
      qty,
      origin,
      manualPage,
      fitConfirmed,
    } = twin;
    const target = blueprint.find(part => part.slot && part.slot === twin.slot);
    const field = partNumber ? 'partNumber' : 'size';
    const key = twin.slot ?? plainCode(twin[field]);
    if (found.has(key) || !lacks(blueprint, field, twin[field])) continue;
    if (target && (target.dismissed || isIdentified(target))) continue;
    found.set(key, {
      key,
      target,
      name: { description, kind },
      fields: {
        partNumber,
        maker,
        size,
        qty,
        origin,
        manualPage,
        // A size follows the installation, not the model.
        fitConfirmed: fitConfirmed && Boolean(partNumber),
      },
    });
  }
  return [...found.values()];
}

type Identity = Pick<Part, 'partNumber' | 'maker' | 'size'>;

/** What a form saves of a part's number. An untouched one is left out, so that a catalogue's keeps following the model. */
export function identityChanges(
  before: Identity & Pick<Part, 'origin'>,
  entered: Identity,
  photographed: string[],
): Partial<PartFields> {
  const { partNumber, maker, size } = entered;
  if (
    partNumber === before.partNumber &&
    maker === before.maker &&
    size === before.size
  )
    return {};
  const code = partNumber || size;
  if (code && code === (before.partNumber || before.size))
    return { partNumber, maker, size, origin: before.origin };
  const origin = code && photographed.includes(code) ? 'photo' : 'typed';
  return {
    partNumber,
    maker,
    size,
    // Also where nothing is left, so that the catalogue's number does not come back.
    origin,
    manualId: null,
    manualPage: null,
    fitConfirmed: false,
  };
}

/** A label adds to what is known of the same part, and takes the place of all of it for another. */
export function identityOnLabel(
  before: Identity & { replaces?: string[] },
  label: Identity,
): Identity {
  const isSamePart = label.partNumber
    ? [before.partNumber, ...(before.replaces ?? [])].some(
        number => plainCode(number) === plainCode(label.partNumber),
      ) ||
      (!before.partNumber && !label.size)
    : !label.size || dimensionsOf(label.size) === dimensionsOf(before.size);
  if (!isSamePart) return label;
  return {
    partNumber: label.partNumber || before.partNumber,
    maker: label.maker || before.maker,
    size: label.size || before.size,
  };
}

function dimensionsOf(size: string): string {
  return plainCode(size.replace(/merv.*/i, ''));
}
