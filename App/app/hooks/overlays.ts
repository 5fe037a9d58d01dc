import { type Context, createContext, useContext } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** A verb that names the outcome, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuOption<Value> {
  label: string;
  value: Value;
  destructive?: boolean;
}

export interface Menu<Value> {
  title?: string;
  message?: string;
  options: readonly MenuOption<Value>[];
}

export interface Prompts {
  confirm: (question: Question) => Promise<boolean>;
  choose: <const Value>(menu: Menu<Value>) => Promise<Value | undefined>;
}

export interface PromptHost {
  confirm: (question: Question, withdrawn: AbortSignal) => Promise<boolean>;
  choose: <Value>(
    menu: Menu<Value>,
    withdrawn: AbortSignal,
  ) => Promise<Value | undefined>;
}

export interface ToastOptions {
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const PromptContext = createContext<PromptHost | null>(null);
export const ToastContext = createContext<ShowToast | null>(null);

export function useOverlay<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('Render this inside an InterfaceProvider.');
  return value;
}
