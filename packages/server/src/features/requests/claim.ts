import type { ParsedRequestOf } from '@home-equipment/data/api/endpoint';
import type { sendRequest } from '@home-equipment/data/api/requests';
import type { Partner } from '@home-equipment/data/entities/partner';
import type { Property } from '@home-equipment/data/entities/property';
import {
  refusesReplies,
  type ServiceRequest,
  wasSent,
} from '@home-equipment/data/entities/service-request';
import { notFound, Refusal } from '@home-equipment/data/refusal';
import { writeRefusal } from '@home-equipment/data/rules/permissions';

import { limitRate } from '../../database/rate-limit';
import { limitMailToOthers } from '../../mail-limits';
import {
  type Access,
  getPropertyAccess,
  getReadable,
} from '../../records/access';
import type { RecordWriter } from '../../records/writer';

import type { Letter } from './letter';

const SENDING_LIMIT = { what: 'partner requests', most: 20, perMinutes: 60 };
// Longer than the mailer's timeouts: a draft this old was lost with its server.
const LOST_AFTER_MS = 3 * 60_000;

/** Refuses unless the user may make a request in this property or, given one, change it. */
export async function authorise(
  writer: RecordWriter,
  access: Access,
  propertyId: string,
  existing?: ServiceRequest,
): Promise<Property> {
  const place = await getPropertyAccess(
    writer.tx,
    access,
    propertyId,
    writer.now,
  );
  const refusal = writeRefusal(
    {
      ...place,
      type: 'serviceRequest',
      action: existing ? 'update' : 'create',
      authorId: existing?.byUserId,
    },
    writer.now,
  );
  if (refusal) throw refusal;
  return place.property;
}

/** A message is written for one partner, so a retry goes to them whoever services the asset by then. */
async function recipientOf(
  { tx }: RecordWriter,
  access: Access,
  ownerId: string,
  earlier: ServiceRequest | undefined,
  chosenId: string | null,
): Promise<Partner> {
  const id = earlier ? earlier.partnerId : chosenId;
  if (!id)
    throw new Refusal(
      409,
      'no_partner',
      earlier
        ? 'The partner that this was for has been deleted. Make a new request.'
        : 'Link a service partner to this asset first.',
    );
  const row = await getReadable(tx, access, 'partner', id);
  if (row.ownerId !== ownerId) throw notFound();
  return row.record;
}

/** Stores a request as a draft, which gives one caller the right to mail it. One that was sent gets no letter. */
export async function claim(
  writer: RecordWriter,
  access: Access,
  {
    params: { id },
    body: { partnerId, replyTo: givenReplyTo, ...body },
  }: ParsedRequestOf<typeof sendRequest>,
  network: string,
): Promise<{ request: ServiceRequest; letter?: Letter }> {
  const { tx, now } = writer;
  const { record: asset, ownerId } = await getReadable(
    tx,
    access,
    'asset',
    body.assetId,
  );
  await writer.load([id]);
  const earlier = writer.get('serviceRequest', id);
  if (writer.row(id) && earlier?.assetId !== asset.id) throw notFound();
  const property = await authorise(writer, access, asset.propertyId, earlier);
  if (earlier && wasSent(earlier)) return { request: earlier };
  if (
    earlier?.status === 'draft' &&
    Math.abs(now.getTime() - Date.parse(earlier.updatedAt)) < LOST_AFTER_MS
  )
    throw new Refusal(
      409,
      'being_sent',
      'This request is still being sent. Look again in a minute.',
    );

  const partner = await recipientOf(
    writer,
    access,
    ownerId,
    earlier,
    partnerId ?? asset.partnerId,
  );
  const sender = writer.owner(access.userId);
  const isOwn = earlier?.byUserId === access.userId;
  const replyTo = refusesReplies(sender.email)
    ? (givenReplyTo ?? (isOwn ? earlier.replyTo : null))
    : sender.email;
  if (!replyTo)
    throw new Refusal(
      409,
      'no_reply_address',
      "Replies cannot reach Apple's hidden address. Make the request again, with an address for replies.",
    );
  if (!partner.email)
    throw new Refusal(
      409,
      'no_address',
      `${partner.name} has no e-mail address. Add one under Partners.`,
    );
  const counter = { db: tx, now: () => now };
  await limitRate(counter, SENDING_LIMIT, access.userId);
  await limitMailToOthers(counter, {
    owner: writer.owner(ownerId),
    to: partner.email,
    network,
  });

  const request: ServiceRequest = {
    ...body,
    id,
    propertyId: asset.propertyId,
    partnerId: partner.id,
    formerPartnerName: null,
    replyTo: replyTo === sender.email ? null : replyTo,
    status: 'draft',
    failure: null,
    createdAt: earlier?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
    byUserId: earlier?.byUserId ?? access.userId,
  };
  writer.create('serviceRequest', ownerId, request);
  return {
    request,
    letter: {
      request,
      asset,
      property,
      partner,
      sender: { ...sender, email: replyTo },
    },
  };
}
