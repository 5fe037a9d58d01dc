// Fills an account through the API, as the app would.
import { randomUUID } from 'node:crypto';

import { uploadFile } from '@home-equipment/data/api/files';
import { recordEndpoints } from '@home-equipment/data/api/records';
import { addDays, formatDate, today } from '@home-equipment/data/dates';
import { UNKNOWN } from '@home-equipment/data/entities/asset';
import type { InputOf, RecordType } from '@home-equipment/data/records';

import type { Call } from '../../bench/shared/client';
import { drawPlate } from '../../packages/label-reader/test/draw-plate';
import { drawReceipt } from '../../packages/label-reader/test/draw-receipt';
import { makeManual } from '../../packages/label-reader/test/make-manual';

import { HOME, PARTNER, rentalUnits, type Unit, type Visit } from './equipment';

const RENTALS = ['12 Birch Court', '48 Cedar Avenue', '7 Elm Lane'];
const HOME_BASE = { lat: 44.98, lng: -93.27 };

export async function furnish(call: Call): Promise<void> {
  async function create<Type extends RecordType>(
    type: Type,
    fields: InputOf<Type>,
  ): Promise<string> {
    const id = randomUUID();
    await call(recordEndpoints(type).create, { body: { ...fields, id } });
    return id;
  }

  async function attach(
    file: Buffer,
    fields: InputOf<'document'>,
  ): Promise<string> {
    const documentId = await create('document', fields);
    const query = { propertyId: fields.propertyId, documentId };
    await call(uploadFile, { query, files: [file] });
    return documentId;
  }

  const partnerId = await create('partner', PARTNER);

  async function logVisit(
    place: { propertyId: string; assetId: string },
    { daysAgo, description, receipt }: Visit,
  ): Promise<void> {
    const date = addDays(today(), -daysAgo);
    const serviceEntryId = await create('serviceEntry', {
      ...place,
      date,
      description,
      partnerId: receipt.vendor === PARTNER.name ? partnerId : null,
    });
    const photo = await drawReceipt({
      vendor: receipt.vendor,
      date: formatDate(date),
      total: receipt.totalCents,
      item: 'SAMPLE',
    });
    const documentId = await attach(photo, { ...place, kind: 'receipt' });
    await create('receipt', {
      ...place,
      ...receipt,
      date,
      documentId,
      serviceEntryId,
    });
  }

  async function addUnit(propertyId: string, unit: Unit): Promise<void> {
    const { fields, visits = [], manual, ownTask } = unit;
    const assetId = await create('asset', {
      ...fields,
      propertyId,
      partnerId: fields.module === 'hvac' ? partnerId : null,
    });
    const place = { propertyId, assetId };
    if (fields.brand !== UNKNOWN) {
      const { brand, model, serial, systemType } = fields;
      const nameplatePhotoId = await attach(
        await drawPlate({ brand, model, serial, type: systemType }),
        { ...place, kind: 'photo', title: 'Nameplate' },
      );
      await call(recordEndpoints('asset').update, {
        params: { id: assetId },
        body: { nameplatePhotoId },
      });
    }
    if (manual) {
      const title = manual[0]?.[0];
      await attach(await makeManual(manual), {
        ...place,
        kind: 'manual',
        title,
      });
    }
    if (ownTask) {
      const { daysAgo, ...task } = ownTask;
      const lastDoneAt = addDays(today(), -daysAgo);
      await create('lifecycleTask', { ...place, ...task, lastDoneAt });
    }
    for (const visit of visits) await logVisit(place, visit);
  }

  const homeId = await create('property', {
    name: 'Maple Street',
    ...HOME_BASE,
  });
  for (const unit of HOME) await addUnit(homeId, unit);
  for (const [index, name] of RENTALS.entries()) {
    const id = await create('property', { name, kind: 'rental', ...HOME_BASE });
    for (const unit of rentalUnits(index)) await addUnit(id, unit);
  }
}
