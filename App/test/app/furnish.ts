import { getStores } from '@home-equipment/data/api/billing';
import { listInvitations, listPeople } from '@home-equipment/data/api/sharing';
import { newId } from '@home-equipment/data/ids';

import { FakeServer, makeAccount } from '../data/fakeServer';

/** A landlord's account with one record of each kind, and their ids under the names that routes use. */
export function furnish() {
  const server = new FakeServer(makeAccount({ plan: 'fleet' }));
  const add = (type, fields) => server.add(type, fields).id;
  const propertyId = add('property', {
    name: 'Maple Street',
    kind: 'rental',
    lat: 40,
    lng: -75,
    lockedAt: '2024-01-01T00:00:00.000Z',
  });
  add('property', { name: 'Lake House', kind: 'residence' });
  const partnerId = add('partner', {
    ownerId: server.account.user.id,
    name: 'North Heating',
    email: 'shop@example.com',
  });
  const photoId = newId();
  const assetId = add('asset', {
    propertyId,
    partnerId,
    nameplatePhotoId: photoId,
    module: 'hvac',
    name: 'Furnace',
    systemType: 'Gas furnace',
    brand: 'Acme',
    model: 'AB-100',
    serial: 'X12845',
    installDate: '2019-03-01',
  });
  const on = { propertyId, assetId };
  const date = `${new Date().getFullYear()}-01-01`;
  add('document', { ...on, id: photoId, kind: 'photo' });
  server.addFile(photoId, new Blob(['plate'], { type: 'image/jpeg' }));
  const documentId = add('document', { ...on, kind: 'manual', title: 'Guide' });
  server.addFile(documentId, new Blob(['%PDF'], { type: 'application/pdf' }));
  const purchase = {
    description: 'Igniter',
    maker: 'Acme',
    partNumber: 'IG-7',
    size: '',
  };
  const partId = add('part', {
    ...on,
    ...purchase,
    kind: 'wear',
    origin: 'typed',
  });
  const taskId = add('lifecycleTask', {
    ...on,
    partId,
    title: 'Check the igniter',
    intervalDays: 90,
  });
  const entryId = add('serviceEntry', {
    ...on,
    date,
    partnerId,
    description: 'Tune-up',
    costCents: 0,
    partIds: [partId],
  });
  const receiptId = add('receipt', {
    ...on,
    date,
    vendor: 'Corner Hardware',
    totalCents: 4999,
  });
  add('serviceRequest', {
    ...on,
    partnerId,
    type: 'quote',
    message: '',
    status: 'sent',
  });
  add('recall', {
    ...on,
    date,
    recallNumber: '1',
    title: 'Acme furnaces',
    hazard: 'Fire',
    remedy: 'Repair',
    url: null,
  });
  add('chatMessage', {
    propertyId,
    role: 'assistant',
    text: 'Replace the igniter.',
    citedAssetIds: [assetId],
    suggestedParts: [purchase],
  });

  server.on(getStores, () => ({
    stores: [],
    productIds: { pro: 'pro', fleet: 'fleet' },
  }));
  server.on(listInvitations, () => ({ invitations: [] }));
  server.on(listPeople, () => ({ people: [], invitations: [], company: null }));
  return {
    server,
    purchase,
    ids: {
      ...on,
      partnerId,
      photoId,
      documentId,
      partId,
      taskId,
      entryId,
      receiptId,
    },
  };
}
