import type { Prompts } from './overlays';
import usePrompts from './usePrompts';

/** Offers options; resolves to the chosen value, or undefined on Cancel. */
export default function useActionMenu(): Prompts['choose'] {
  return usePrompts().choose;
}
