// A blueprint is computed from the catalogue, so no stored text holds its parts. Units of one kind share them.
import type { Asset } from '@home-equipment/data/entities/asset';
import type { Part, PartFields } from '@home-equipment/data/entities/part';
import { newId } from '@home-equipment/data/ids';
import {
  type BlueprintPart,
  type ListedFit,
  numbersOf,
  slotPartId,
} from '@home-equipment/data/rules/blueprint';
import type { SearchQuery } from '@home-equipment/data/search/query';
import { rankAll, type Ranked } from '@home-equipment/data/search/rank';
import { fieldsOfPart } from '@home-equipment/data/search/records';
import { searchTextOf } from '@home-equipment/data/search/terms';
import {
  brandKey,
  findFits,
  modelKey,
} from '@home-equipment/equipment-catalog';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import { conditionOf, IN_LIST, selectJson } from '@app/data';
import type { Sql, SqlValue } from '@app/db/connection';

export type FoundPart = PartFields & { id: string };

interface Place {
  propertyId?: string;
  assetId?: string;
}

type Model = Pick<Asset, 'brand' | 'model'>;

/** Units with the same brand, model and type. */
interface Kind extends Model, Pick<Asset, 'typeKey'> {
  /** Its `modelName`, once something has needed it. */
  name?: string;
  /** The parts of a unit that has none stored, once a search has needed them. */
  slots?: Slot[];
}

interface Slot {
  part: FoundPart;
  text: string;
}

const FITS_NOTE = 'blueprint:fits:';

/** By their text in the `asset_kind` column. */
const kinds = new Map<string, Kind>();
/** The models of a series share their fits, and so their parts. */
const slotsByFits = new Map<string, Slot[]>();

/** The same for every spelling of a model. Empty where the brand or model is unknown. */
export function modelName({ brand, model }: Model): string {
  const keys = [brandKey(brand), modelKey(model)];
  return keys.every(Boolean) ? keys.join(':') : '';
}

/** The note that holds a model's fits from the catalogue that the server's operator loaded. */
export function fitsNote(model: Model): `${string}:${string}` {
  return `${FITS_NOTE}${modelName(model)}`;
}

function kindOf(text: string): Kind {
  let kind = kinds.get(text);
  if (!kind) {
    const [brand, model, typeKey] = JSON.parse(text) as [
      string,
      string,
      string | null,
    ];
    kind = { brand, model, typeKey };
    kinds.set(text, kind);
  }
  return kind;
}

function nameOf(kind: Kind): string {
  return (kind.name ??= modelName(kind));
}

/** What follows FROM, to read one asset, a property's or all. */
function assetsIn({ propertyId, assetId }: Place): {
  assets: string;
  params: SqlValue[];
} {
  const { condition, params } = conditionOf(
    'asset',
    assetId ? { id: assetId } : { propertyId },
  );
  const index = assetId ? '' : 'INDEXED BY assets_by_kind';
  return { assets: `records AS unit ${index} WHERE ${condition}`, params };
}

function listKinds(sql: Sql, place: Place = {}): Promise<string[]> {
  const { assets, params } = assetsIn(place);
  return selectJson(
    sql,
    `SELECT json_quote(asset_kind || '') AS data FROM ${assets} GROUP BY asset_kind`,
    params,
  );
}

/** The ids of the other units of an asset's model, in any property. */
export async function listTwinIds(
  sql: Sql,
  asset: Model & { id: string },
): Promise<string[]> {
  const name = modelName(asset);
  if (!name) return [];
  const same = (await listKinds(sql)).filter(
    text => nameOf(kindOf(text)) === name,
  );
  return selectJson(
    sql,
    `SELECT json_quote(id) AS data FROM records INDEXED BY assets_by_kind
     WHERE type = 'asset' AND asset_kind ${IN_LIST} AND id != ?`,
    [JSON.stringify(same), asset.id],
  );
}

function slotOf(part: BlueprintPart): Slot {
  return { part, text: searchTextOf(fieldsOfPart(part, numbersOf(part))) };
}

function computeSlots(kind: Kind, loadedFits?: ListedFit[]): Slot[] {
  const anyUnit = { ...kind, id: newId(), propertyId: newId() };
  return blueprintOf(anyUnit, [], { loadedFits }).map(slotOf);
}

function builtInSlots(kind: Kind): Slot[] {
  const { brand, model, typeKey } = kind;
  const fits = findFits({ brand, model, type: typeKey }).map(
    ({ slot, partNumber, fit, listedModel, isTied, source }) =>
      `${slot} ${partNumber} ${fit} ${listedModel} ${isTied} ${source.url}`,
  );
  const key = [typeKey, ...fits].join('\n');
  const slots = slotsByFits.get(key) ?? computeSlots(kind);
  slotsByFits.set(key, slots);
  return slots;
}

/** By `modelName`. */
export async function readLoadedFits(
  sql: Sql,
): Promise<Map<string, ListedFit[]>> {
  const notes = await selectJson<[string, ListedFit[]]>(
    sql,
    `SELECT json_array(substr(name, ?), json(value)) AS data FROM settings
     WHERE name GLOB '${FITS_NOTE}*' AND value != '[]'`,
    [FITS_NOTE.length + 1],
  );
  return new Map(notes);
}

/** What the blueprints of a place's units show before anything is stored. */
export interface ShownParts {
  place: Place;
  loaded: Map<string, ListedFit[]>;
  /** By the text of their kind. */
  slots: Map<string, Slot[]>;
  /** Each part's search text, with the kinds that have it. */
  texts: [text: string, kinds: string[]][];
}

export async function readShownParts(
  sql: Sql,
  place: Place,
): Promise<ShownParts> {
  const [loaded, present] = await Promise.all([
    readLoadedFits(sql),
    listKinds(sql, place),
  ]);
  const slots = new Map<string, Slot[]>();
  const texts = new Map<string, string[]>();
  for (const kindText of present) {
    const kind = kindOf(kindText);
    const fits = loaded.size ? loaded.get(nameOf(kind)) : undefined;
    const own = fits
      ? computeSlots(kind, fits)
      : (kind.slots ??= builtInSlots(kind));
    slots.set(kindText, own);
    for (const { text } of own) {
      const having = texts.get(text) ?? [];
      having.push(kindText);
      texts.set(text, having);
    }
  }
  return { place, loaded, slots, texts: [...texts] };
}

type Unit = [id: string, propertyId: string, kind: string, stored: Part[]];

/** Units of these kinds, in the kinds' order. */
function listUnits(
  sql: Sql,
  place: Place,
  kindTexts: string[],
  limit: number,
  offset: number,
): Promise<Unit[]> {
  const { assets, params } = assetsIn(place);
  return selectJson(
    sql,
    `SELECT json_array(id, property_id, wanted || '', json((
       SELECT json_group_array(json(data)) FROM records WHERE asset_id = unit.id AND +type = 'part'))) AS data
     FROM (SELECT value AS wanted FROM json_each(?)) CROSS JOIN ${assets} AND asset_kind = wanted LIMIT ? OFFSET ?`,
    [JSON.stringify(kindTexts), ...params, limit, offset],
  );
}

/** At least the `limit` parts that match best, where there are so many. */
export async function searchShownParts(
  sql: Sql,
  { place, loaded, slots, texts }: ShownParts,
  query: SearchQuery,
  limit: number,
): Promise<Ranked<FoundPart>[]> {
  const matched = rankAll(query, texts, ([text]) => text);
  const rankByText = new Map(matched.map(one => [one.item[0], one.rank]));
  const bestKinds = [...new Set(matched.flatMap(one => one.item[1]))];

  function partsOf([id, propertyId, kindText, stored]: Unit): typeof found {
    if (stored.length) {
      const unit = { ...kindOf(kindText), id, propertyId };
      const loadedFits = loaded.get(nameOf(unit));
      const parts = blueprintOf(unit, stored, { loadedFits });
      return rankAll(query, parts, part => slotOf(part).text);
    }
    return (slots.get(kindText) ?? []).flatMap(({ part, text }) => {
      const rank = rankByText.get(text);
      if (rank === undefined) return [];
      const partId = slotPartId(id, part.slot as string);
      return { item: { ...part, id: partId, assetId: id, propertyId }, rank };
    });
  }

  const found: Ranked<FoundPart>[] = [];
  // A unit's own parts can hide those of its kind, and then more units are needed.
  for (let from = 0; bestKinds.length && found.length < limit; from += limit) {
    const wanted = bestKinds.slice(0, from + limit);
    const units = await listUnits(sql, place, wanted, limit, from);
    found.push(...units.flatMap(partsOf));
    if (units.length < limit) break;
  }
  return found;
}
