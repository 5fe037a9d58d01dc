import { eq, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import { askAssistant } from '@home-equipment/data/api/assistant';
import { todayIn } from '@home-equipment/data/dates';
import type { ChatMessage } from '@home-equipment/data/entities/chat-message';
import { derivedId, newId } from '@home-equipment/data/ids';
import { readOnlyRefusal } from '@home-equipment/data/rules/permissions';
import { aiRefusal } from '@home-equipment/data/rules/plans';

import type { Database } from '../../database/open';
import { limitRate } from '../../database/rate-limit';
import { records } from '../../database/tables';
import type { Api } from '../../http/api';
import {
  type Access,
  getPropertyAccess,
  listReadable,
  loadAccess,
} from '../../records/access';
import { field } from '../../records/queries';
import { writeAsUser } from '../../records/write';
import type { Services } from '../../services';

import { findAnswer } from './answer';
import { openHome } from './home';
import { openModel } from './model';
import type { Earlier } from './questions';
import { keepCopies } from './record-copies';
import { type Reply, replyOf } from './reply';

const QUESTIONS = { what: 'questions', most: 200, perMinutes: 60 };

async function lastExchange(
  db: Database,
  access: Access,
  propertyId: string,
): Promise<Earlier> {
  const messages = await listReadable(db, access, 'chatMessage', {
    propertyId,
    where: sql`${records.id} in (select id from records where property_id = ${propertyId} and type = 'chatMessage'
      and ${eq(field('byUserId'), access.userId)} order by ${field('createdAt')} desc limit 2)`,
  });
  return keyBy(messages, message => message.role);
}

export async function addAssistant(
  api: Api,
  services: Services,
): Promise<void> {
  const reword = await openModel(services.env);
  const copyOf = keepCopies(services.db);

  api.route(
    askAssistant,
    async ({ userId, body: { propertyId, text, requestId = newId() } }) => {
      const { db, now } = services;
      const access = await loadAccess(db, userId);
      const { property, actor, owner } = await getPropertyAccess(
        db,
        access,
        propertyId,
        now(),
      );
      const refusal =
        aiRefusal(owner, property, 'assistant', now()) ??
        readOnlyRefusal(actor.role, owner, property, now());
      if (refusal) throw refusal;
      await limitRate(services, QUESTIONS, userId);
      const home = await openHome(
        db,
        copyOf,
        access,
        propertyId,
        todayIn(owner.timeZone, now()),
      );
      const { findings, question } = await findAnswer(
        text,
        home,
        await lastExchange(db, access, propertyId),
      );
      const reply = replyOf(findings);
      if (reword && question)
        reply.text = await reword(text, question, reply.text);

      return writeAsUser(services, userId, async (writer, current) => {
        // The property may have gone while a model was answering.
        await getPropertyAccess(writer.tx, current, propertyId, writer.now);
        async function store(
          role: ChatMessage['role'],
          content: Reply,
          laterMs: number,
        ): Promise<ChatMessage> {
          const id = derivedId(
            userId,
            `chat:${propertyId}:${requestId}:${role}`,
          );
          const createdAt = new Date(
            writer.now.getTime() + laterMs,
          ).toISOString();
          const message = {
            id,
            createdAt,
            updatedAt: createdAt,
            byUserId: userId,
            propertyId,
            role,
            ...content,
          };
          await writer.load([id]);
          if (!writer.row(id)) writer.create('chatMessage', owner.id, message);
          return writer.get('chatMessage', id) ?? message;
        }
        return {
          question: await store('user', replyOf([{ text }]), 0),
          answer: await store('assistant', reply, 1),
        };
      });
    },
  );
}
