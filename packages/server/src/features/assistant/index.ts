import { askAssistant } from '@home-equipment/data/api/assistant';
import { todayIn } from '@home-equipment/data/dates';
import type { ChatMessage } from '@home-equipment/data/entities/chat-message';
import { derivedId, newId } from '@home-equipment/data/ids';
import { readOnlyRefusal } from '@home-equipment/data/rules/permissions';
import { aiRefusal } from '@home-equipment/data/rules/plans';
import { safetySteps } from '@home-equipment/data/rules/safety';

import { limitRate } from '../../database/rate-limit';
import type { Api } from '../../http/api';
import { getPropertyAccess, loadAccess } from '../../records/access';
import { writeAsUser } from '../../records/write';
import type { Services } from '../../services';

import { findAnswer, toQuestion } from './answer';
import { type Home, openHome } from './home';
import { openModel, type Reword } from './model';
import { type Reply, replyOf } from './reply';

const QUESTIONS = { what: 'questions', most: 200, perMinutes: 60 };

async function replyTo(
  text: string,
  home: Home,
  reword: Reword | undefined,
): Promise<Reply> {
  const [latest] = (await home.list('chatMessage')).sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  const question = toQuestion(text, home, latest?.citedAssetIds ?? []);
  const findings = await findAnswer(question);
  const steps = safetySteps(text);
  // Safety steps never wait for a model, and are never put in its words.
  if (steps)
    return replyOf([
      { text: steps },
      ...findings.filter(({ request }) => request && question.namesAssets),
    ]);
  const reply = replyOf(findings);
  return reword
    ? { ...reply, text: await reword(question, reply.text) }
    : reply;
}

export async function addAssistant(
  api: Api,
  services: Services,
): Promise<void> {
  const reword = await openModel(services.env);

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
        access,
        propertyId,
        todayIn(owner.timeZone, now()),
      );
      const reply = await replyTo(text, home, reword);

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
