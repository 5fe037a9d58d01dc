import { useEffect, useMemo, useRef } from 'react';

import { PromptContext, type Prompts, useOverlay } from './overlays';

/** A prompt ends with its asker: a browser's Back button can close the screen under a dialog. */
export default function usePrompts(): Prompts {
  const host = useOverlay(PromptContext);
  const life = useRef(new AbortController());
  useEffect(() => {
    const controller = (life.current = new AbortController());
    return () => controller.abort();
  }, []);
  return useMemo(
    () => ({
      confirm: question => host.confirm(question, life.current.signal),
      choose: menu => host.choose(menu, life.current.signal),
    }),
    [host],
  );
}
