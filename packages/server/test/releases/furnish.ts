// Puts something of every kind into an installation, through the API alone.
import { randomUUID } from 'node:crypto';

import { drawPlate } from '../../../label-reader/test/draw-plate';
import { drawReceipt } from '../../../label-reader/test/draw-receipt';
import { makeManual } from '../../../label-reader/test/make-manual';
import { uploadOf } from '../loads';

const HOME = { lat: 44.98, lng: -93.27 };

/** Each person is a function that calls the API as them. The owner has the Fleet plan. */
export async function furnish({ owner, member, employee }) {
  const add = (plural, fields) => owner('POST', `/api/${plural}`, fields);
  async function upload(propertyId, file) {
    const documentId = randomUUID();
    await owner('POST', ...uploadOf(propertyId, documentId, await file));
    return documentId;
  }

  await owner('PATCH', '/api/account', {
    name: 'Owner',
    timeZone: 'America/Chicago',
  });
  const home = await add('properties', { name: 'Maple Street', ...HOME });
  const rental = await add('properties', {
    name: 'Łódź Flats',
    kind: 'rental',
    ...HOME,
  });
  const propertyId = home.id;
  const partner = await add('partners', {
    name: 'Acme Heating',
    trade: 'HVAC',
    email: 'partner@example.com',
  });

  const plate = { brand: 'Northwind', model: 'NW96B', serial: '4419A12345' };
  const photoId = await upload(propertyId, drawPlate(plate));
  const { scanId } = await add('scans/nameplate', {
    documentId: photoId,
    position: HOME,
  });
  const furnace = await add('assets', {
    ...plate,
    propertyId,
    scanId,
    module: 'hvac',
    systemType: 'Gas furnace',
    mfgDate: '2019-03',
    installDate: '2019-10-28',
    partnerId: partner.id,
    notes: 'Zażółć "quoted" \\ 暖房 🔥\nsecond line',
  });
  const onFurnace = { propertyId, assetId: furnace.id };
  await add('documents', { ...onFurnace, id: photoId, kind: 'photo' });
  await owner('PATCH', `/api/assets/${furnace.id}`, {
    nameplatePhotoId: photoId,
  });
  const manual = await add('documents', {
    ...onFurnace,
    id: await upload(propertyId, makeManual()),
    kind: 'manual',
    title: "Owner's manual",
  });
  const part = await add('parts', {
    ...onFurnace,
    kind: 'wear',
    description: 'Hot surface igniter',
    partNumber: 'HS-40712',
    origin: 'manual',
    manualId: manual.id,
    manualPage: 3,
  });
  await add('tasks', {
    ...onFurnace,
    title: 'Inspect the igniter',
    intervalDays: 365,
    partId: part.id,
  });
  const entry = await add('service-entries', {
    ...onFurnace,
    date: '2025-03-14',
    description: 'New igniter',
    costCents: 18_950,
    partnerId: partner.id,
    partIds: [part.id],
  });
  const slip = await add('documents', {
    ...onFurnace,
    id: await upload(
      propertyId,
      drawReceipt({
        vendor: 'ACME HEATING',
        date: '03/14/2025',
        total: 18_950,
      }),
    ),
    kind: 'receipt',
  });
  await add('receipts', {
    ...onFurnace,
    documentId: slip.id,
    serviceEntryId: entry.id,
    vendor: 'Acme Heating',
    date: '2025-03-14',
    totalCents: 18_950,
    taxCategory: 'repairs',
  });
  await add(`requests/${randomUUID()}/send`, {
    assetId: furnace.id,
    type: 'quote',
    message: 'A yearly check, please',
  });
  await add('chat', { propertyId, text: 'How old is the furnace?' });

  const inRental = { propertyId: rental.id, module: 'plumbing', brand: 'Acme' };
  const heater = await add('assets', { ...inRental, model: 'WH-50' });
  const scrapped = await add('assets', { ...inRental, model: 'WH-30' });
  await owner('DELETE', `/api/assets/${scrapped.id}`);
  const waitingId = await upload(rental.id, makeManual([['Warranty card']]));

  await owner('PUT', '/api/sharing/company', { name: 'Maple Rentals' });
  const invite = (name, role, { id }) =>
    add('sharing/invitations', {
      email: `${name}@example.com`,
      role,
      propertyIds: [id],
    });
  await invite('member', 'member', home);
  await invite('employee', 'employee', rental);
  await invite('invited', 'member', home);
  for (const person of [member, employee]) {
    const { invitations } = await person('GET', '/api/sharing/invitations');
    await person(
      'POST',
      `/api/sharing/invitations/${invitations[0].id}/accept`,
    );
  }

  const edit = (recordId, fields) => ({
    id: randomUUID(),
    type: 'asset',
    action: 'update',
    recordId,
    fields,
    updatedAt: new Date().toISOString(),
  });
  await owner('POST', '/api/sync', {
    edits: [edit(heater.id, { place: 'Unit 2, closet' })],
  });
  await employee('POST', '/api/service-entries', {
    propertyId: rental.id,
    assetId: heater.id,
    date: '2025-06-01',
    description: 'Flushed the tank',
  });

  return {
    propertyId,
    documentIds: [photoId, manual.id, slip.id],
    deletedAssetId: scrapped.id,
    waitingUpload: { id: waitingId, propertyId: rental.id },
    questions: [
      '/api/sharing/people',
      `/api/search?propertyId=${propertyId}&query=igniter`,
      `/api/search?propertyId=${propertyId}&query=subtotal`,
      '/api/catalog/fits?brand=Northwind&model=NW96B',
    ],
  };
}
