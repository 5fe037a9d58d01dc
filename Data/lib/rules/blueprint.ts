import type { Asset } from '../entities/asset';
import { type Part, part, PART_KINDS, type PartFields } from '../entities/part';
import { derivedId } from '../ids';
import { plainCode } from '../words';

/** A part that equipment of some type usually has. */
export interface SlotFact {
  slot: string;
  kind: Part['kind'];
  name: string;
  purpose: string;
  whereToFind: string;
  quantity: number;
  boughtBySize: boolean;
}

/** A part number that a catalogue lists for a model. */
export interface ListedFit {
  slot: string;
  maker: string;
  partNumber: string;
  boxName?: string;
  /** range: one of the maker's few parts for the job, which fills nothing in. */
  fit: 'exact' | 'likely' | 'range';
  /** The model that its source lists, or the pattern of the series. */
  listedModel: string;
  /** Another part for its slot has as good a claim, so the owner has to choose. */
  isTied?: boolean;
  /** Its service number and the numbers that it supersedes. */
  replaces: string[];
  source: { title: string; url?: string };
  size?: string;
  detail?: string;
  note?: string;
}

export interface BlueprintPart extends PartFields {
  id: string;
  /** A template's slot has no record until the user touches it. */
  isStored: boolean;
  /** Null while there is nothing to buy it by, or nothing vouches for it. */
  fit: 'confirmed' | 'exact' | 'likely' | null;
  template: SlotFact | null;
  /** The catalogue's entry for its number, on this model. */
  listing: ListedFit | null;
  /** The other numbers that the same part is sold under. */
  replaces: string[];
  /** What else the catalogue has for its slot. With no number, these are the choice. */
  alternatives: ListedFit[];
}

export const KIND_TITLES: Record<Part['kind'], string> = {
  filter: 'Filters',
  wear: 'Wear parts',
  critical: 'Critical components',
};

export const FIT_LABELS: Record<'confirmed' | ListedFit['fit'], string> = {
  confirmed: 'Fit confirmed',
  exact: 'Exact fit',
  likely: 'Likely: check the old part',
  range: 'One of these',
};

export function slotPartId(assetId: string, slot: string): string {
  return derivedId(assetId, `part:${slot}`);
}

export function isIdentified(
  known: Pick<Part, 'partNumber' | 'size'>,
): boolean {
  return Boolean(known.partNumber || known.size);
}

/** Every number and name that a part is known by, the one on its box first. */
export function numbersOf(
  known: Pick<BlueprintPart, 'partNumber' | 'listing' | 'replaces'>,
): string[] {
  return [
    known.listing?.boxName ?? '',
    known.partNumber,
    ...known.replaces,
  ].filter(Boolean);
}

export function originLabel({
  origin,
  manualPage,
}: Pick<Part, 'origin' | 'manualPage'>): string {
  if (origin === 'manual')
    return manualPage ? `Document, page ${manualPage}` : 'Document';
  const labels = { catalog: 'Catalogue', photo: 'Label photo', typed: 'Typed' };
  return origin ? labels[origin] : '';
}

/** A slot's record as it is first stored: with no number, so that the catalogue's keeps following the model. */
export function blankSlot(
  { assetId, propertyId }: Pick<Part, 'assetId' | 'propertyId'>,
  { slot, kind, name, quantity }: SlotFact,
): PartFields {
  return part.input.parse({
    assetId,
    propertyId,
    slot,
    kind,
    description: name,
    qty: quantity,
  });
}

export function fieldsOfFit(
  fit: ListedFit,
): Pick<Part, 'partNumber' | 'maker' | 'size' | 'origin'> {
  const { partNumber, maker, size = '' } = fit;
  return { partNumber, maker, size, origin: 'catalog' };
}

const MOST_ALTERNATIVES = 6;

function withFits(
  own: PartFields & { id: string; isStored: boolean },
  template: SlotFact | null,
  fits: ListedFit[],
): BlueprintPart {
  const inSlot = fits.filter(fit => fit.slot === own.slot);
  const [best] = inSlot;
  // An origin with no number is what emptying a wrong one leaves.
  const isFilled =
    best &&
    best.fit !== 'range' &&
    !best.isTied &&
    !isIdentified(own) &&
    own.origin !== 'typed';
  const shown = isFilled ? { ...own, ...fieldsOfFit(best) } : own;
  const isShown = (number: string): boolean =>
    plainCode(number) === plainCode(shown.partNumber);
  const listing =
    (own.slot ? inSlot : fits).find(fit =>
      [fit.partNumber, ...fit.replaces].some(isShown),
    ) ?? null;
  // A catalogue's number that is no longer listed for this model has lost its source.
  const unlisted = shown.origin === 'catalog' ? 'likely' : null;
  const listed = listing?.fit === 'range' ? 'likely' : listing?.fit;
  return {
    ...shown,
    template,
    listing,
    replaces: listing
      ? [listing.partNumber, ...listing.replaces].filter(
          number => !isShown(number),
        )
      : [],
    alternatives: inSlot
      .filter(fit => fit !== listing)
      .slice(0, MOST_ALTERNATIVES),
    fit:
      own.fitConfirmed && isIdentified(own)
        ? 'confirmed'
        : (listed ?? unlisted),
  };
}

/** Lays an asset's stored parts over its type's slots. A catalogue's fits, best first, fill only what is empty. */
export function mergeBlueprint(
  asset: Pick<Asset, 'id' | 'propertyId'>,
  storedParts: Part[],
  { slots, fits }: { slots: SlotFact[]; fits: ListedFit[] },
): BlueprintPart[] {
  const place = { assetId: asset.id, propertyId: asset.propertyId };
  const unplaced = new Map(
    storedParts
      .filter(stored => stored.assetId === asset.id)
      .map(stored => [stored.id, stored]),
  );
  const inSlots = slots.map(template => {
    const id = slotPartId(asset.id, template.slot);
    const stored = unplaced.get(id);
    unplaced.delete(id);
    const own = stored ?? { ...blankSlot(place, template), id };
    return withFits({ ...own, isStored: Boolean(stored) }, template, fits);
  });
  const added = [...unplaced.values()].map(stored =>
    withFits({ ...stored, isStored: true }, null, fits),
  );
  return PART_KINDS.flatMap(kind =>
    [...inSlots, ...added].filter(merged => merged.kind === kind),
  );
}
