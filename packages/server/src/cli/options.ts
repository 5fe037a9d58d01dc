export const DATA_OPTION = [
  '--data <dir>',
  'the data folder (default: DATA_DIR, or ./home-equipment-data)',
] as const;

export interface DataOption {
  data?: string;
}
