import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { PromptContext, type Prompts } from '@app/hooks/overlays';

import PromptDialog, { type Prompt } from './PromptDialog';

export default function PromptProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [queue, setQueue] = useState<Prompt[]>([]);
  const prompts = useMemo<Prompts>(() => {
    const ask = (prompt: Omit<Prompt, 'onAnswer'>) =>
      new Promise<number | undefined>(resolve => {
        const entry: Prompt = {
          ...prompt,
          onAnswer: index => {
            setQueue(waiting => waiting.filter(other => other !== entry));
            resolve(index);
          },
        };
        setQueue(waiting => [...waiting, entry]);
      });
    return {
      confirm: async ({ confirmLabel, destructive, ...words }) =>
        (await ask({
          ...words,
          kind: 'question',
          options: [{ label: confirmLabel, destructive }],
        })) === 0,
      choose: async menu => {
        const index = await ask({ ...menu, kind: 'menu' });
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
