import { PromptContext, type Prompts, useOverlay } from './overlays';

/** Offers options; resolves to the chosen value, or undefined on Cancel. */
export default function useActionMenu(): Prompts['choose'] {
  return useOverlay(PromptContext).choose;
}
