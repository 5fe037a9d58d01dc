import type { CatalogFacts } from '@home-equipment/data/entities/effect-types';

import { findEquipmentType } from './equipment-types';
import { maintenanceTasks } from './lifecycle';

export const CATALOG_FACTS: CatalogFacts = {
  typeKeyOf: systemType => findEquipmentType(systemType)?.id ?? null,
  upkeepOf: maintenanceTasks,
};
