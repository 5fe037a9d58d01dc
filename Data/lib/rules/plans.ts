import { type CalendarDate, todayIn } from '../dates';
import type { Owner, Plan, User } from '../entities/account';
import type { Property } from '../entities/property';
import { Refusal } from '../refusal';

export const TRIAL_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

export const PLAN_NAMES: Record<Plan, string> = {
  free: 'Free',
  pro: 'PRO',
  fleet: 'Fleet',
};

/** The free plan's allowance is the trial's. */
export const PLAN_LIMITS: Record<Plan, { aiAssets: number; scans: number }> = {
  free: { aiAssets: 3, scans: 10 },
  pro: { aiAssets: 25, scans: 40 },
  fleet: { aiAssets: 100, scans: 150 },
};

/** Each paid feature, with the least that unlocks it. */
export const FEATURES = {
  scanning: { name: 'Reading photos', needs: 'trial' },
  assistant: { name: 'The assistant', needs: 'trial' },
  recalls: { name: 'Recall checking', needs: 'trial' },
  automaticTasks: { name: 'Automatic lifecycle tracking', needs: 'trial' },
  household: { name: 'Household sharing', needs: 'pro' },
  manyProperties: { name: 'A second property', needs: 'fleet' },
  batchAdd: { name: 'Batch add', needs: 'fleet' },
  receiptReading: { name: 'Reading receipts', needs: 'fleet' },
  supplyHouse: { name: 'Supply-house ordering', needs: 'fleet' },
  taxLedger: { name: 'The tax ledger', needs: 'fleet' },
  dossier: { name: 'The insurance dossier', needs: 'fleet' },
  team: { name: 'A team', needs: 'fleet' },
} as const;

export type Feature = keyof typeof FEATURES;
export type PlanHolder = Pick<User, 'plan' | 'trialStartedAt'>;
export type ScanKind = 'nameplate' | 'receipt' | 'part';

/** Null before the trial starts, 0 once it has ended. */
export function trialDaysLeft(owner: PlanHolder, now: Date): number | null {
  if (!owner.trialStartedAt) return null;
  const elapsedDays =
    (now.getTime() - Date.parse(owner.trialStartedAt)) / DAY_MS;
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil(TRIAL_DAYS - elapsedDays)));
}

export function hasFeature(
  owner: PlanHolder,
  feature: Feature,
  now: Date,
): boolean {
  const { needs } = FEATURES[feature];
  if (owner.plan === 'fleet') return true;
  if (owner.plan === 'pro') return needs !== 'fleet';
  return needs === 'trial' && Boolean(trialDaysLeft(owner, now));
}

/** Why the plan does not allow a feature that is no AI route. */
export function featureRefusal(
  owner: PlanHolder,
  feature: Feature,
  now: Date,
): Refusal | null {
  if (hasFeature(owner, feature, now)) return null;
  const { name, needs } = FEATURES[feature];
  const plan = needs === 'fleet' ? 'fleet' : 'pro';
  return new Refusal(
    403,
    `${plan}_required`,
    `${name} needs the ${PLAN_NAMES[plan]} plan.`,
  );
}

type Lockable = Pick<Property, 'lockedAt'> &
  Partial<Pick<Property, 'lat' | 'lng'>>;

/** True for a lock that was made on this device and waits for the next sync, which starts any trial. */
export function isLockPending({
  lockedAt,
  lat = null,
  lng = null,
}: Lockable): boolean {
  return !lockedAt && lat !== null && lng !== null;
}

/** Why an AI feature cannot be used in this property. The owner's first lock, anywhere, started their trial's clock. */
export function aiRefusal(
  owner: PlanHolder,
  property: Lockable,
  feature: Feature,
  now: Date,
): Refusal | null {
  const { name, needs } = FEATURES[feature];
  const trialStartedAt =
    owner.trialStartedAt ??
    (isLockPending(property) ? now.toISOString() : null);
  const refusal = featureRefusal({ ...owner, trialStartedAt }, feature, now);
  if (refusal && needs !== 'trial')
    return new Refusal(402, refusal.reason, refusal.message);
  if (refusal && owner.trialStartedAt) {
    return new Refusal(
      402,
      'trial_ended',
      `The free trial has ended. ${refusal.message}`,
    );
  }
  if (refusal || !(property.lockedAt || trialStartedAt)) return notLocked(name);
  return null;
}

function notLocked(what: string): Refusal {
  return new Refusal(
    402,
    'not_locked',
    `${what} starts once this property's home base is locked.`,
  );
}

export function hasAiSlot(owner: Pick<Owner, 'plan' | 'usage'>): boolean {
  return owner.usage.aiAssets < PLAN_LIMITS[owner.plan].aiAssets;
}

/** Why a photo cannot be read now. Full AI slots refuse a nameplate before a scan is spent on it. */
export function scanRefusal(
  owner: PlanHolder & Pick<Owner, 'usage'>,
  property: Lockable,
  kind: ScanKind,
  now: Date,
  /** The asset that the photo is of, which may hold a slot already. */
  asset?: { aiAsset: boolean },
): Refusal | null {
  const feature = kind === 'receipt' ? 'receiptReading' : 'scanning';
  const refusal = aiRefusal(owner, property, feature, now);
  if (refusal) return refusal;
  // A nameplate is photographed on site. A receipt or a part's label may be read at a desk.
  if (kind === 'nameplate' && !property.lockedAt && !isLockPending(property))
    return notLocked(FEATURES.scanning.name);
  const { aiAssets, scans } = PLAN_LIMITS[owner.plan];
  const isTrial = owner.plan === 'free';
  const plan = isTrial ? 'the trial' : `the ${PLAN_NAMES[owner.plan]} plan`;
  if (kind === 'nameplate' && !asset?.aiAsset && !hasAiSlot(owner)) {
    return new Refusal(
      402,
      'ai_assets_full',
      `All ${aiAssets} AI assets of ${plan} are in use.`,
    );
  }
  if (owner.usage.scans >= scans) {
    const renewal = isTrial ? '' : ' They renew on the 1st.';
    return new Refusal(
      402,
      'scans_used',
      `All ${scans} scans of ${plan} are used.${renewal}`,
    );
  }
  return null;
}

export function scanPeriodStart(
  owner: Pick<User, 'plan' | 'timeZone'>,
  now: Date,
): CalendarDate | null {
  if (owner.plan === 'free') return null;
  return `${todayIn(owner.timeZone, now).slice(0, 8)}01`;
}
