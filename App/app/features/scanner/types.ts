import type { HomeModule } from '@home-equipment/data/modules';
import type { NameplateReading } from '@home-equipment/data/readings';

export interface Scan {
  scanId: string;
  fields: NameplateReading;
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

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ReviewScan: {
        propertyId: string;
        photoId?: string;
        module?: HomeModule;
        scan?: Scan;
        obstacle?: Obstacle;
      };
    }
  }
}
