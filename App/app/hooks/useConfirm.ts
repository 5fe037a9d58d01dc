import { PromptContext, type Prompts, useOverlay } from './overlays';

/** Asks a question; resolves to false when it is cancelled or dismissed. */
export default function useConfirm(): Prompts['confirm'] {
  return useOverlay(PromptContext).confirm;
}
