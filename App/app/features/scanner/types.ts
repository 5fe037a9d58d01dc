import type {
  NameplateReading,
  PlatePhoto,
} from '@home-equipment/data/readings';

export interface Scan {
  scanId: string;
  fields: NameplateReading;
  photo?: PlatePhoto;
}

/** One of a scan's photos, under its document's id. */
export interface ScanPhoto {
  id: string;
  photo?: PlatePhoto;
}

/** Why a photo was not read. */
export interface Obstacle {
  kind: 'offline' | 'plan' | 'unlocked' | 'noPlate' | 'badFile' | 'stopped';
  message: string;
}

export type Outcome =
  | { scan: Scan; obstacle?: undefined }
  | { scan?: undefined; obstacle: Obstacle };

export type Step = 'sending' | 'locating' | 'reading';
