import { useForm, type UseFormReturn } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import {
  type Property,
  property,
} from '@home-equipment/data/entities/property';

export type PropertyForm = UseFormReturn<
  z.input<typeof property.input>,
  unknown,
  z.output<typeof property.input>
>;

export default function usePropertyForm(
  saved?: Partial<Property>,
): PropertyForm {
  const {
    name = '',
    address = '',
    kind = 'residence',
    lat = null,
    lng = null,
  } = saved ?? {};
  return useForm({
    resolver: zodResolver(property.input),
    defaultValues: { name, address, kind, lat, lng },
  });
}
