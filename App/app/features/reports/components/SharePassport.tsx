import type { Property } from '@home-equipment/data/entities/property';

export default function SharePassport(_props: { property: Property }): null {
  return null;
}
