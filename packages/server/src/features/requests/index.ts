import { markRequest, sendRequest } from '@home-equipment/data/api/requests';
import { todayIn } from '@home-equipment/data/dates';
import {
  type ServiceRequest,
  wasSent,
} from '@home-equipment/data/entities/service-request';
import { Refusal } from '@home-equipment/data/refusal';

import type { Api } from '../../http/api';
import { getReadable } from '../../records/access';
import { writeAsUser, writeForOwner } from '../../records/write';
import type { RecordWriter } from '../../records/writer';
import type { Services } from '../../services';

import { authorise, claim } from './claim';
import { type Letter, mailFor } from './letter';

type Outcome = Pick<ServiceRequest, 'status' | 'failure'>;

async function settle(
  writer: RecordWriter,
  id: string,
  outcome: Outcome,
): Promise<ServiceRequest> {
  await writer.load([id]);
  writer.update('serviceRequest', id, {
    ...outcome,
    updatedAt: writer.now.toISOString(),
  });
  return writer.get('serviceRequest', id) as ServiceRequest;
}

async function deliver(
  { mailer, now, publicUrl }: Services,
  letter: Letter,
): Promise<Outcome> {
  const today = todayIn(letter.sender.timeZone, now());
  try {
    await mailer.send(mailFor(letter, today, new URL(publicUrl()).hostname));
    return { status: 'sent', failure: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: 'failed', failure: error.message };
  }
}

export function addRequests(api: Api, services: Services): void {
  api.route(sendRequest, async ({ userId, params, body, request: { ip } }) => {
    const { request, letter } = await writeAsUser(
      services,
      userId,
      (writer, access) => claim(writer, access, { params, body }, ip),
    );
    if (!letter) return request;
    // Outside any transaction: a slow mail server must not hold up the owner's other writes.
    const outcome = await deliver(services, letter);
    return writeForOwner(services, letter.property.ownerId, writer =>
      settle(writer, request.id, outcome),
    );
  });

  api.route(markRequest, ({ userId, params: { id }, body: { status } }) =>
    writeAsUser(services, userId, async (writer, access) => {
      const { record } = await getReadable(
        writer.tx,
        access,
        'serviceRequest',
        id,
      );
      await authorise(writer, access, record.propertyId, record);
      if (!wasSent(record))
        throw new Refusal(409, 'not_sent', 'This request has not been sent.');
      return settle(writer, id, { status, failure: null });
    }),
  );
}
