import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import type { Purchase } from '@home-equipment/data/rules/buying';

import type { Tone } from '@app/theme';
import { dotted } from '@app/utils/dotted';

export const FIT_TONES: Record<NonNullable<BlueprintPart['fit']>, Tone> = {
  confirmed: 'success',
  exact: 'success',
  likely: 'warning',
};

/** The name on its box comes first. */
export function codeOf({
  partNumber,
  size,
  listing,
}: Partial<Purchase & Pick<BlueprintPart, 'listing'>>): string {
  return dotted(listing?.boxName, partNumber, size);
}

/** The next step for a part with no number. */
export function whatIsMissing(
  { alternatives, template }: BlueprintPart,
  canEdit: boolean,
): string {
  const [only, another] = alternatives;
  if (another)
    return `One of ${alternatives.length}${canEdit ? ': choose yours' : ''}`;
  if (only) return `May be ${only.boxName ?? only.partNumber}`;
  const lacking = template?.boughtBySize ? 'size' : 'number';
  return canEdit ? `Add its ${lacking}` : `No ${lacking} yet`;
}
