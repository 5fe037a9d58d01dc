import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import type { Purchase } from '@home-equipment/data/rules/buying';

import type { Tone } from '@app/theme';
import { dotted } from '@app/utils/dotted';

export const FIT_TONES: Record<NonNullable<BlueprintPart['fit']>, Tone> = {
  confirmed: 'success',
  exact: 'success',
  likely: 'warning',
};

export function codeOf({ partNumber, size }: Partial<Purchase>): string {
  return dotted(partNumber, size);
}
