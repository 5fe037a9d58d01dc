export { type CallApi, createApi, OfflineError } from './api/client';
export { useDevice, useSession } from './contexts';
export { default as DataProvider } from './DataProvider';
export type { Access } from './engine/access';
export type { Device } from './engine/device';
export { IN_LIST, selectJson } from './engine/lists';
export { conditionOf, listRecords } from './engine/queries';
export type { RefusedChange } from './engine/refused';
export {
  SEARCHED,
  type SearchedType,
  searchTextOf,
  wordsOf,
} from './engine/searchText';
export type { Write } from './engine/writes';
export * from './hooks/account';
export * from './hooks/files';
export * from './hooks/records';
export * from './hooks/sync';
