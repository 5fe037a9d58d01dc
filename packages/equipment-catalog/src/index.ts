export {
  type Brand,
  type BrandMention,
  BRANDS,
  findBrand,
  findBrandsInText,
  sisterBrands,
} from './brands';
export {
  type CodedCapacity,
  decodeCapacity,
  type ModelQuery,
} from './capacity';
export {
  EQUIPMENT_TYPES,
  type EquipmentType,
  findEquipmentType,
  findEquipmentTypes,
  findTypesInPlateText,
  typeLineage,
  type TypeMention,
  type TypeQuery,
} from './equipment-types';
export type { PartKind } from './facts/shapes';
export { SERIAL_KINDS, type SerialKind } from './facts/shapes';
export type { Source, SourceStrength } from './facts/sources';
export { type CatalogPart, findFits, findPart, type Fit } from './fits';
export {
  type MaintenanceTask,
  maintenanceTasks,
  type TypicalLife,
  typicalLife,
} from './lifecycle';
export { findModelFamilies, type ModelFamily } from './model-families';
export { brandKey, modelKey, modelStem } from './model-keys';
export { type PartSlot, partTemplate } from './part-templates';
export { decodeSerial, type SerialDate } from './serial-dates';
export { type SettledSerial, settleSerial } from './serial-formats';
export type { SerialQuery } from './serial-lines';
