import type { Property } from '@home-equipment/data/entities/property';

export default function FleetTools(_props: { property: Property }): null {
  return null;
}
