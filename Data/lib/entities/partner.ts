import { z } from 'zod';

import { emailAddress, id, orNull, requiredText, text } from '../fields';

import { declareEntity } from './declare';

export const partner = declareEntity({
  plural: 'partners',
  fields: {
    /** Whose partner it is: the caller's if left out. A household member may name the home's owner. */
    ownerId: orNull(id),
    name: requiredText('Enter a name'),
    trade: text().default(''),
    email: z
      .union([emailAddress, z.literal('')], 'Enter an e-mail address')
      .default(''),
    phone: text(50).default(''),
  },
  serverFields: {},
  references: {},
  fixed: ['ownerId'],
});

export type Partner = z.infer<typeof partner.record>;
