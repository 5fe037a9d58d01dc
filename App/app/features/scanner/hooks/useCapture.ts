import { useRef, useState } from 'react';

import type { Property } from '@home-equipment/data/entities/property';

import { useDevice } from '@app/data';
import type { PickedFile } from '@app/modules/pickedFile.types';

import { obstacleOf, opensManualForm } from '../obstacles';
import type { Obstacle, Outcome, Step } from '../types';

import useReadPlate from './useReadPlate';

interface KeptPhoto {
  id: string;
  file: PickedFile;
  propertyId: string;
}

export type Captured = {
  propertyId: string;
  photoId: string;
} & Partial<Outcome>;

interface Capture {
  /** The photo that is being read, or that waits after a failure. */
  photo?: KeptPhoto;
  step: Step | null;
  failure?: Obstacle;
  capture(pick: () => Promise<PickedFile[]>): Promise<void>;
  retry(): Promise<void>;
  /** Goes on to the form with the photo unread. */
  skipReading(): Promise<void>;
  stop(): void;
}

/** From the camera to the form. `standing` is what keeps any photo from being read now. */
export default function useCapture(
  property: Property,
  standing: Obstacle | null,
  onCaptured: (captured: Captured) => void,
): Capture {
  const device = useDevice();
  const { step, read, cancel } = useReadPlate();
  const [photo, setPhoto] = useState<KeptPhoto>();
  const [failure, setFailure] = useState<Obstacle>();
  const isPicking = useRef(false);

  async function keep(file: PickedFile): Promise<KeptPhoto> {
    const id = await device.uploads.keep(property.id, [file]);
    const kept = { id, file, propertyId: property.id };
    setPhoto(kept);
    return kept;
  }

  function finish({ id, propertyId }: KeptPhoto, outcome?: Outcome): void {
    setPhoto(undefined);
    onCaptured({ propertyId, photoId: id, ...outcome });
  }

  async function readPhoto(kept: KeptPhoto): Promise<void> {
    const outcome = standing
      ? { obstacle: standing }
      : await read(property, kept.id, () => device.uploads.sendNow(kept.id));
    if (!outcome) return;
    if (!outcome.obstacle || opensManualForm(outcome.obstacle))
      return finish(kept, outcome);
    if (outcome.obstacle.kind === 'badFile') setPhoto(undefined);
    setFailure(outcome.obstacle);
  }

  function fail(error: unknown): void {
    setPhoto(undefined);
    setFailure(obstacleOf(error));
  }

  /** A kept photo belongs to one property. After a switch, it is kept again for the one on screen. */
  const goOn =
    (next: (kept: KeptPhoto) => unknown) => async (): Promise<void> => {
      if (!photo) return;
      setFailure(undefined);
      try {
        await next(
          photo.propertyId === property.id ? photo : await keep(photo.file),
        );
      } catch (error) {
        fail(error);
      }
    };

  return {
    photo,
    step,
    failure,
    async capture(pick) {
      if (isPicking.current) return;
      isPicking.current = true;
      try {
        const [file] = await pick().finally(() => {
          isPicking.current = false;
        });
        if (!file) return;
        setFailure(undefined);
        await readPhoto(await keep(file));
      } catch (error) {
        fail(error);
      }
    },
    retry: goOn(readPhoto),
    skipReading: goOn(finish),
    stop() {
      cancel();
      setFailure({ kind: 'stopped', message: 'You stopped the reading.' });
    },
  };
}
