import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { PromptContext, type PromptHost } from '@app/hooks/overlays';

import PromptDialog, { type Prompt } from './PromptDialog';

export default function PromptProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [queue, setQueue] = useState<Prompt[]>([]);
  const prompts = useMemo<PromptHost>(() => {
    const ask = (prompt: Omit<Prompt, 'onAnswer'>, withdrawn: AbortSignal) =>
      new Promise<number | undefined>(resolve => {
        const entry: Prompt = {
          ...prompt,
          onAnswer: index => {
            setQueue(waiting => waiting.filter(other => other !== entry));
            withdrawn.removeEventListener('abort', withdraw);
            resolve(index);
          },
        };
        const withdraw = (): void => entry.onAnswer(undefined);
        withdrawn.addEventListener('abort', withdraw);
        setQueue(waiting => [...waiting, entry]);
      });
    return {
      confirm: async ({ confirmLabel, destructive, ...words }, withdrawn) =>
        (await ask(
          {
            ...words,
            kind: 'question',
            options: [{ label: confirmLabel, destructive }],
          },
          withdrawn,
        )) === 0,
      choose: async (menu, withdrawn) => {
        const index = await ask({ ...menu, kind: 'menu' }, withdrawn);
        return menu.options[index ?? -1]?.value;
      },
    };
  }, []);
  return (
    <PromptContext value={prompts}>
      {children}
      {queue[0] && <PromptDialog {...queue[0]} />}
    </PromptContext>
  );
}
