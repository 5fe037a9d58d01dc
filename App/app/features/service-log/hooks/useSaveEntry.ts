import { unionBy } from 'es-toolkit';

import { formatDate } from '@home-equipment/data/dates';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import { formatCents } from '@home-equipment/data/money';
import { findSameBill, totalOf } from '@home-equipment/data/rules/costs';

import { useDevice, usePropertyAccess } from '@app/data';
import { readBlueprint } from '@app/features/blueprint';
import { useLinkOffer } from '@app/features/receipts';
import useActionMenu from '@app/hooks/useActionMenu';
import useLeave from '@app/hooks/useLeave';

import { costOptions } from '../components/CostQuestion';
import type { EntryDraft, EntryForm, EntryValues } from '../entryDraft';
import { sharesOf, writesToSave } from '../entryWrites';

/** Asks what is still open about the cost, then saves. `receipts` are those of the visit's units. */
export default function useSaveEntry(
  draft: EntryDraft,
  receipts: Receipt[],
  { setError }: EntryForm,
): (values: EntryValues) => Promise<void> {
  const device = useDevice();
  const choose = useActionMenu();
  const offerLink = useLinkOffer();
  const leave = useLeave();
  const access = usePropertyAccess(draft.values.propertyId);

  async function findUnlinked(
    values: EntryValues,
  ): Promise<Receipt | undefined> {
    const { propertyId, date, costCents: cents, receiptIds } = values;
    if (!cents || receiptIds.length || cents === draft.values.costCents) return;
    const units = [values, ...values.otherUnits].map(unit => unit.assetId);
    const unlinked = await device.list('receipt', {
      where: { propertyId, totalCents: cents, serviceEntryId: null },
    });
    return findSameBill(
      { date, cents },
      unlinked.filter(one => !one.assetId || units.includes(one.assetId)),
      one => ({ date: one.date, cents: one.totalCents }),
    );
  }

  /** Undefined where the user backs out. */
  async function settleCost(
    values: EntryValues,
    attached: Receipt[],
  ): Promise<EntryValues | undefined> {
    const { costCents, overruledCents } = values;
    const total = totalOf(attached);
    if (costCents === null || costCents === total || !attached.length)
      return values;
    if (overruledCents === total) return values;
    const source = await choose({
      title: 'Which cost counts?',
      message: 'The typed cost and the receipts differ.',
      options: costOptions(costCents, total),
    });
    if (!source) return undefined;
    return source === 'typed'
      ? { ...values, overruledCents: total }
      : { ...values, costCents: null };
  }

  return async typed => {
    if (typed.partnerId === draft.newPartnerId && !typed.newPartner.name)
      return setError(
        'newPartner.name',
        { message: 'Enter a name' },
        { shouldFocus: true },
      );
    const attached = receipts.filter(one => typed.receiptIds.includes(one.id));
    const values = await settleCost(typed, attached);
    if (!values) return;

    const [ownShare = null] = sharesOf(values, attached);
    const index = values.otherUnits.findIndex(unit => unit.shareCents !== null);
    if (index >= 0 && (ownShare === null || ownShare < 0))
      return setError(
        `otherUnits.${index}.shareCents`,
        {
          message:
            ownShare === null
              ? 'Enter the cost of the whole visit too'
              : 'The shares come to more than the visit cost',
        },
        { shouldFocus: true },
      );

    const same = await findUnlinked(values);
    const links =
      !!same &&
      (await offerLink(
        `A receipt from ${same.vendor} for ${formatCents(same.totalCents)} is dated ${formatDate(same.date)}.`,
      ));
    if (links === undefined) return;

    const blueprint = await readBlueprint(device, values.assetId);
    if (!blueprint) throw new Error('This asset has been deleted.');
    await device.write(
      writesToSave(
        draft,
        same && links ? { ...values, receiptIds: [same.id] } : values,
        {
          receipts: unionBy(receipts, same ? [same] : [], one => one.id),
          parts: blueprint.parts,
          ownerId: access?.owner.id,
        },
      ),
    );
    leave();
  };
}
