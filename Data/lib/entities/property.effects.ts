import { featureRefusal } from '../rules/plans';

import type { Effects } from './effect-types';
import type { Property } from './property';

export const propertyEffects: Effects<Property> = {
  admit: async ({ store, owner, now }) =>
    (await store.hasAny('property'))
      ? featureRefusal(owner, 'manyProperties', now)
      : null,

  follow: async (_after, before, { store, author }) =>
    before
      ? {}
      : {
          isPrimary: !(await store.hasAny('property')),
          companyId: author.companyId,
        },

  goesFirst: property => property.isPrimary,
};
