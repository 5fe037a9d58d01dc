import type { Prompts } from './overlays';
import usePrompts from './usePrompts';

/** Asks a question; resolves to false when it is cancelled or dismissed. */
export default function useConfirm(): Prompts['confirm'] {
  return usePrompts().confirm;
}
