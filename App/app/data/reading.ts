// What features write their queries with. It loads without React Native, for the benchmark.
export { IN_LIST, selectJson } from './engine/lists';
export { conditionOf, listRecords } from './engine/queries';
