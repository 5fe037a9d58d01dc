import { randomUUID } from 'node:crypto';

import { askAssistant } from '@home-equipment/data/api/assistant';
import { linkFiles } from '@home-equipment/data/api/files';
import { sendRequest } from '@home-equipment/data/api/requests';
import {
  listInvitations,
  sendInvitation,
} from '@home-equipment/data/api/sharing';
import { sync } from '@home-equipment/data/api/sync';
import { derivedId } from '@home-equipment/data/ids';

import { writeForOwner } from '../../src/records/write';

/** An owner with a record of every type, an employee, and a stranger. */
export async function furnishWorld(server, files) {
  const owner = await server.newUser({ plan: 'fleet' });
  const employee = await server.newUser();
  const stranger = await server.newUser({ plan: 'pro' });
  const home = await owner.newProperty({ kind: 'rental' });
  await owner.share(home, employee, 'employee');
  const partner = await owner.create('partner', {
    name: 'Northside',
    email: 'partner@example.com',
  });
  const asset = await owner.newAsset(home, {
    brand: 'Carrier',
    systemType: 'Furnace',
    partnerId: partner.id,
  });
  const [propertyId, assetId] = [home.id, asset.id];
  const place = { propertyId, assetId };
  const date = '2026-01-02';
  const records = {
    part: { kind: 'filter', description: 'Air filter' },
    lifecycleTask: { title: 'Clean', intervalDays: 90 },
    serviceEntry: { date, description: 'Tune-up' },
    receipt: { date, vendor: 'Northside', totalCents: 100 },
  };
  for (const [type, fields] of Object.entries(records))
    await owner.create(type, { ...place, ...fields });
  for (const file of files)
    await owner.newDocument(home, file, { assetId, kind: 'manual' });
  await owner.call(askAssistant, {
    body: { propertyId, text: 'What is due?' },
  });
  await owner.call(sendRequest, {
    params: { id: randomUUID() },
    body: { assetId, type: 'service', message: '' },
  });
  await writeForOwner(server.services, owner.id, async writer =>
    writer.create('recall', owner.id, {
      ...place,
      date,
      id: randomUUID(),
      createdAt: asset.createdAt,
      updatedAt: asset.createdAt,
      byUserId: null,
      dismissed: false,
      recallNumber: '26001',
      title: 'Furnaces',
      hazard: 'Fire',
      remedy: 'Repair',
      url: null,
    }),
  );

  const { changes, cursor } = await owner.call(sync, { body: {} });
  const ids = { people: [employee.id], owners: [owner.id], owner: [owner.id] };
  for (const { type, id, record } of changes)
    if (record) (ids[type] ??= []).push(id);

  const deleted = await owner.newAsset(home);
  await owner.remove('asset', deleted.id);
  const otherHome = await owner.newProperty();
  const theirHome = await stranger.newProperty();
  const strays = [
    ...[deleted, otherHome, theirHome, stranger],
    ...[await owner.newAsset(otherHome), await stranger.newAsset(theirHome)],
  ].map(({ id }) => id);

  await stranger.call(sendInvitation, {
    body: { email: owner.email, role: 'member', propertyIds: [theirHome.id] },
  });
  const { invitations } = await owner.call(listInvitations);
  ids.invitations = invitations.map(({ id }) => id);
  const { links } = await owner.call(linkFiles, {
    body: { documentIds: ids.document, variant: 'thumbnail' },
  });

  return {
    signatures: Object.values(links).map(link => link.split('=')[1]),
    owner,
    employee,
    ids,
    strays,
    cursor,
    files,
    // Not the callers' own, which would confirm the deletion of their accounts.
    emails: [stranger.email],
    /** Unused in any other world on this server. */
    freshId: seed => derivedId(owner.id, seed),
  };
}
