export { type CallApi, createApi, OfflineError } from './api/client';
export { useDevice, useSession } from './contexts';
export { default as DataProvider } from './DataProvider';
export type { Access } from './engine/access';
export {
  fitsNote,
  listTwinIds,
  modelName,
  readLoadedFits,
} from './engine/blueprints';
export type { Device } from './engine/device';
export { listDueDays, listDueTasks } from './engine/dueTasks';
export type { RefusedChange } from './engine/refused';
export type { Write } from './engine/writes';
export * from './hooks/account';
export * from './hooks/files';
export * from './hooks/records';
export * from './hooks/sync';
