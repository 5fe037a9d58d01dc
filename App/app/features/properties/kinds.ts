import type { Property } from '@home-equipment/data/entities/property';

import type { IconLook } from '@app/theme';

export const KIND_NAMES: Record<Property['kind'], string> = {
  residence: 'Residence',
  rental: 'Rental',
};

export const KIND_LOOKS: Record<Property['kind'], IconLook> = {
  residence: { icon: 'home', iconColor: 'blue' },
  rental: { icon: 'home-city', iconColor: 'indigo' },
};
