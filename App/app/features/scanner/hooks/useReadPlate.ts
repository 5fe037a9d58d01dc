import { useCallback, useEffect, useRef, useState } from 'react';

import { omit } from 'es-toolkit';

import { scanNameplate } from '@home-equipment/data/api/scans';
import type { Property } from '@home-equipment/data/entities/property';
import {
  HOME_RADIUS_METRES,
  isAtHomeBase,
} from '@home-equipment/data/rules/home-base';

import { useDevice } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import { getPosition } from '@app/modules/location';

import { obstacleOf } from '../obstacles';
import type { Outcome, Step } from '../types';

interface PlateReader {
  /** Null while nothing is being read. */
  step: Step | null;
  /** `send` gets the photo to the server. Gives null once cancelled, or when the screen has closed. */
  read(
    property: Property,
    documentId: string,
    send: () => Promise<unknown>,
    assetId?: string,
  ): Promise<Outcome | null>;
  cancel(): void;
}

export default function useReadPlate(): PlateReader {
  const device = useDevice();
  const confirm = useConfirm();
  const [step, setStep] = useState<Step | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = useCallback(() => {
    // The server charges nothing for a reading that its caller has left.
    running.current?.abort();
    running.current = null;
    setStep(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  const read: PlateReader['read'] = async (
    property,
    documentId,
    send,
    assetId,
  ) => {
    const run = new AbortController();
    running.current = run;
    const isCancelled = (): boolean => running.current !== run;

    async function attempt(): Promise<Outcome | null> {
      setStep('sending');
      const locating = getPosition().catch(() => null);
      await send();
      if (isCancelled()) return null;
      setStep('locating');
      const fix = await locating;
      if (isCancelled()) return null;
      const position = fix?.status === 'found' ? omit(fix, ['status']) : null;
      const awayFromHome = !isAtHomeBase(property, position);
      const where = position
        ? `You are more than ${HOME_RADIUS_METRES} m from ${property.name}.`
        : 'Your position could not be found.';
      const isAllowed =
        !awayFromHome ||
        (await confirm({
          title: `Is this equipment at ${property.name}?`,
          message: where,
          confirmLabel: 'Scanning away from home',
        }));
      if (!isAllowed)
        return {
          obstacle: { kind: 'stopped', message: `${where} No scan was used.` },
        };
      setStep('reading');
      // Away from home, the server has no need to know where.
      const body = {
        documentId,
        assetId,
        position: awayFromHome ? null : position,
        awayFromHome,
      };
      const scan = await device
        .callApi(scanNameplate, { body }, { signal: run.signal })
        // Brings the new count of scans.
        .finally(() => void device.syncNow().catch(() => {}));
      return { scan };
    }

    const outcome = await attempt().catch(error => ({
      obstacle: obstacleOf(error),
    }));
    if (isCancelled()) return null;
    cancel();
    return outcome;
  };

  return { step, read, cancel };
}
