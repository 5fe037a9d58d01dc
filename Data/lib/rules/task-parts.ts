// Which part a task concerns, and whether doing the task replaces it.
import type { LifecycleTask } from '../entities/lifecycle-task';

import { slotPartId } from './blueprint';

export function partIdOfTask({
  assetId,
  partId,
  partSlot,
}: Pick<LifecycleTask, 'assetId' | 'partId' | 'partSlot'>): string | null {
  return partId ?? (partSlot && slotPartId(assetId, partSlot));
}

const NEEDS_NO_NEW_PART = /^(inspect|check|clean|test)\b/i;

export function replacesItsPart({
  title,
  partId,
  partSlot,
  replacesPart,
}: Pick<
  LifecycleTask,
  'title' | 'partId' | 'partSlot' | 'replacesPart'
>): boolean {
  if (!partId && !partSlot) return false;
  return replacesPart ?? titleMeansReplacing(title);
}

export function titleMeansReplacing(title: string): boolean {
  return !NEEDS_NO_NEW_PART.test(title) || /replace/i.test(title);
}
