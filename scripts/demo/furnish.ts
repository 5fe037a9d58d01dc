// Fills an account through the API, as the app would.
import { randomUUID } from 'node:crypto';

import { getBlueprint } from '@home-equipment/data/api/blueprint';
import { uploadFile } from '@home-equipment/data/api/files';
import { recordEndpoints } from '@home-equipment/data/api/records';
import { scanNameplate } from '@home-equipment/data/api/scans';
import { formatDate } from '@home-equipment/data/dates';
import { UNKNOWN } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import { plateFrame } from '@home-equipment/data/readings';
import type { InputOf, RecordType } from '@home-equipment/data/records';

import type { Call } from '../../bench/shared/client';
import { drawPlate } from '../../packages/label-reader/test/draw-plate';
import { drawReceipt } from '../../packages/label-reader/test/draw-receipt';
import { makeManual } from '../../packages/label-reader/test/make-manual';

import { HOME, PARTNER, rentalUnits, type Unit, type Visit } from './equipment';

const RENTALS = ['12 Birch Court', '48 Cedar Avenue', '7 Elm Lane'];
const HOME_BASE = { lat: 44.98, lng: -93.27 };

interface OnAsset {
  propertyId: string;
  assetId: string;
}

export async function furnish(call: Call): Promise<void> {
  async function create<Type extends RecordType>(
    type: Type,
    fields: InputOf<Type>,
    id: string = randomUUID(),
  ): Promise<string> {
    await call(recordEndpoints(type).create, { body: { ...fields, id } });
    return id;
  }

  async function upload(propertyId: string, file: Buffer): Promise<string> {
    const documentId = randomUUID();
    await call(uploadFile, {
      query: { propertyId, documentId },
      files: [file],
    });
    return documentId;
  }

  async function attach(
    file: Buffer,
    fields: InputOf<'document'>,
  ): Promise<string> {
    return create('document', fields, await upload(fields.propertyId, file));
  }

  const partnerId = await create('partner', PARTNER);

  /** Stores a blueprint's part, so that a log entry can name it. */
  async function storePart(
    place: OnAsset,
    slot: string,
    typed?: Partial<InputOf<'part'>>,
  ): Promise<string> {
    const { parts } = await call(getBlueprint, {
      params: { id: place.assetId },
    });
    const part = parts.find(one => one.slot === slot);
    if (!part) throw new Error(`The blueprint has no slot ${slot}.`);
    const { id, isStored, kind, description, qty } = part;
    if (isStored) return id;
    return create(
      'part',
      { ...place, slot, kind, description, qty, ...typed },
      id,
    );
  }

  async function findTaskIds(place: OnAsset, title: RegExp): Promise<string[]> {
    const { items } = (await call(recordEndpoints('lifecycleTask').list, {
      query: { assetId: place.assetId },
    })) as { items: LifecycleTask[] };
    const tasks = items.filter(task => title.test(task.title));
    if (!tasks.length) throw new Error(`No task matches ${title}.`);
    return tasks.map(task => task.id);
  }

  async function logVisit(
    place: OnAsset,
    { date, description, ticks, replaces, receipt }: Visit,
  ): Promise<void> {
    const serviceEntryId = await create('serviceEntry', {
      ...place,
      date,
      description,
      partnerId: receipt?.vendor === PARTNER.name ? partnerId : null,
      taskIds: ticks ? await findTaskIds(place, ticks) : [],
      partIds: replaces ? [await storePart(place, replaces)] : [],
    });
    if (!receipt) return;
    const photo = await drawReceipt({
      vendor: receipt.vendor,
      date: formatDate(date),
      total: receipt.totalCents,
      item: 'SAMPLE',
    });
    const documentId = await attach(photo, {
      ...place,
      kind: 'receipt',
      title: `${receipt.vendor}, ${formatDate(date)}`,
    });
    await create('receipt', {
      ...place,
      ...receipt,
      date,
      documentId,
      serviceEntryId,
    });
  }

  async function addNameplate(
    place: OnAsset,
    { brand, model, serial, systemType }: Unit['fields'],
    isScanned: boolean,
  ): Promise<void> {
    const type = systemType.toUpperCase();
    const plate = await drawPlate({ brand, model, serial, type });
    const documentId = await upload(place.propertyId, plate);
    const scan = isScanned
      ? await call(scanNameplate, { body: { documentId, awayFromHome: true } })
      : undefined;
    const frame = scan?.photo && plateFrame.parse(scan.photo);
    await create(
      'document',
      { ...place, kind: 'photo', title: 'Nameplate', frame },
      documentId,
    );
    await call(recordEndpoints('asset').update, {
      params: { id: place.assetId },
      body: { nameplatePhotoId: documentId, scanId: scan?.scanId },
    });
  }

  async function addUnit(
    propertyId: string,
    unit: Unit,
    isScanned = false,
  ): Promise<string> {
    const { fields, replaced, filterSize, visits = [], manual, ownTask } = unit;
    const assetId = await create('asset', {
      ...fields,
      propertyId,
      partnerId: fields.module === 'hvac' ? partnerId : null,
      replacesId: replaced ? await addUnit(propertyId, replaced) : null,
    });
    const place = { propertyId, assetId };
    if (fields.brand !== UNKNOWN) await addNameplate(place, fields, isScanned);
    if (manual) {
      const title = manual[0]?.[0];
      await attach(await makeManual(manual), {
        ...place,
        kind: 'manual',
        title,
      });
    }
    if (ownTask) await create('lifecycleTask', { ...place, ...ownTask });
    if (filterSize)
      await storePart(place, 'air-filter', {
        size: filterSize,
        origin: 'typed',
      });
    for (const visit of visits) await logVisit(place, visit);
    return assetId;
  }

  const homeId = await create('property', {
    name: 'Maple Street',
    ...HOME_BASE,
  });
  // Only the home's plates are read, so that the demo starts soon.
  for (const unit of HOME) await addUnit(homeId, unit, true);
  for (const [index, name] of RENTALS.entries()) {
    const id = await create('property', { name, kind: 'rental', ...HOME_BASE });
    for (const unit of rentalUnits(index)) await addUnit(id, unit);
  }
}
