import { and, eq, gt, lt, or, sql } from 'drizzle-orm';

import {
  PAID_PLANS,
  type PaidPlan,
  type Store,
} from '@home-equipment/data/api/billing';
import { PLANS } from '@home-equipment/data/entities/account';
import { id } from '@home-equipment/data/fields';
import { Refusal } from '@home-equipment/data/refusal';

import { users } from '../../database/tables';
import { logFault } from '../../log';
import { writeForOwner } from '../../records/write';
import type { Services } from '../../services';

import { type StoreClient, unknownPurchase } from './store-client';
import { subscriptions } from './tables';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
/** Covers the time between a renewal and the hourly check that sees it. */
const RENEWAL_LEEWAY_MS = 2 * HOUR_MS;
/** A store may still recover a failed payment this long after the end. */
const RECOVERY_MS = 60 * DAY_MS;

export interface Shop {
  clients: Map<Store, StoreClient>;
  productIds: Record<PaidPlan, string>;
  termsUrl?: string;
  privacyUrl?: string;
}

type Claim = Pick<
  typeof subscriptions.$inferSelect,
  'store' | 'reference' | 'userId'
>;

function someoneElses(): Refusal {
  return new Refusal(
    409,
    'purchase_in_use',
    'This subscription belongs to another account. Sign in with that one.',
  );
}

export function clientFor(shop: Shop, store: Store): StoreClient {
  const client = shop.clients.get(store);
  if (client) return client;
  throw new Refusal(
    409,
    'store_not_set_up',
    "This server takes no purchases from that store. The server's operator sets your plan.",
  );
}

/** Asks the store about a subscription, and gives its account the best plan that it has paid for. */
export async function checkSubscription(
  services: Services,
  shop: Shop,
  claim: Claim,
): Promise<void> {
  const { userId } = claim;
  const { productId, accountId, paidUntil, isSuspended } = await clientFor(
    shop,
    claim.store,
  )
    .lookUp(claim.reference)
    .catch((error: Error) => {
      if (error instanceof Refusal) throw error;
      logFault('A store could not be asked', error, {
        store: claim.store,
        account: userId,
      });
      throw new Refusal(
        503,
        'store_unavailable',
        'The store could not be asked. Nothing is lost: restore your purchases later.',
      );
    });
  const plan = PAID_PLANS.find(one => shop.productIds[one] === productId);
  if (!plan) throw unknownPurchase();

  await writeForOwner(services, userId, async ({ tx, now }) => {
    // A buyer who deleted their account may take the subscription to a new one.
    const buyerId = id.safeParse(accountId).data ?? userId;
    if (buyerId !== userId && (await tx.$count(users, eq(users.id, buyerId))))
      throw someoneElses();
    const state = { plan, checkedAt: now };
    const paid = paidUntil &&
      paidUntil > now && {
        endsAt: new Date(paidUntil.getTime() + RENEWAL_LEEWAY_MS),
      };
    const [row] = await tx
      .insert(subscriptions)
      .values({ ...claim, ...state, endsAt: now, ...paid })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.reference],
        set: {
          ...state,
          // A suspended one has always just ended, so that every run asks about it.
          endsAt: isSuspended
            ? now
            : sql`least(${subscriptions.endsAt}, excluded.ends_at)`,
          ...paid,
        },
        setWhere: eq(subscriptions.userId, userId),
      })
      .returning();
    if (!row) throw someoneElses();

    const running = await tx
      .select()
      .from(subscriptions)
      .where(
        and(eq(subscriptions.userId, userId), gt(subscriptions.endsAt, now)),
      );
    const [best] = running.sort(
      (a, b) =>
        PLANS.indexOf(b.plan) - PLANS.indexOf(a.plan) ||
        Number(b.endsAt) - Number(a.endsAt),
    );
    await tx
      .update(users)
      .set({
        storePlan: best?.plan ?? null,
        storePlanExpiresAt: best?.endsAt ?? null,
      })
      .where(eq(users.id, userId));
  });
}

/** Finds renewals and refunds: daily for each subscription, and at every run around its end. */
export async function recheckSubscriptions(
  services: Services,
  shop: Shop,
): Promise<void> {
  const fromNow = (ms: number): Date => new Date(services.now().getTime() + ms);
  const { store, reference, userId, endsAt, checkedAt } = subscriptions;
  const due = await services.db
    .select({ store, reference, userId })
    .from(subscriptions)
    .where(
      and(
        gt(endsAt, fromNow(-RECOVERY_MS)),
        or(
          lt(checkedAt, fromNow(-DAY_MS)),
          and(gt(endsAt, fromNow(-DAY_MS)), lt(endsAt, fromNow(DAY_MS))),
        ),
      ),
    );
  for (const claim of due) {
    await checkSubscription(services, shop, claim).catch((error: Error) =>
      logFault('A subscription was not checked', error, {
        store: claim.store,
        account: claim.userId,
      }),
    );
  }
}
