import { useState } from 'react';

import {
  isFitToLock,
  type Position,
} from '@home-equipment/data/rules/home-base';

import useConfirm from '@app/hooks/useConfirm';
import { getPosition } from '@app/modules/location';

const PROBLEMS = {
  denied:
    'Location access is off. Allow it in your settings to lock the home base.',
  unavailable:
    'Your location could not be found. Try again outside or near a window.',
  rough:
    'Your location is only approximate. Turn on precise location for this app in your settings, or try again outside.',
};

export interface HomeBase {
  /** Null if the user keeps the old lock, or with a `problem`. */
  locate: (isLocked: boolean) => Promise<Position | null>;
  isLocating: boolean;
  problem: string | undefined;
}

export default function useHomeBase(): HomeBase {
  const confirm = useConfirm();
  const [isLocating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function locate(isLocked: boolean): Promise<Position | null> {
    const isWanted =
      !isLocked ||
      (await confirm({
        title: 'Move the home base here?',
        message: 'Where you are now replaces the saved location.',
        confirmLabel: 'Re-lock',
      }));
    if (!isWanted) return null;
    setLocating(true);
    const fix = await getPosition();
    setLocating(false);
    if (fix.status !== 'found' || !isFitToLock(fix)) {
      setProblem(PROBLEMS[fix.status === 'found' ? 'rough' : fix.status]);
      return null;
    }
    setProblem(undefined);
    return { lat: fix.lat, lng: fix.lng };
  }

  return { locate, isLocating, problem };
}
