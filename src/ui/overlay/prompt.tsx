import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../button';
import { Text } from '../text';
import { useRequiredContext } from '../use-required-context';
import { Dialog } from './dialog';
import { PromptContext } from './overlay-contexts';

interface PromptChoice<Value extends string> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

export interface PromptOptions<Value extends string> {
  title: string;
  message: string;
  /** False entries are skipped. With no choices, the prompt only informs. */
  choices: (PromptChoice<Value> | false)[];
  cancelLabel?: string;
}

/** Resolves with the chosen value, or null if the user cancels. */
export type ShowPrompt = <const Value extends string>(
  options: PromptOptions<Value>,
) => Promise<Value | null>;

interface OpenPrompt extends PromptOptions<string> {
  resolve: (value: string | null) => void;
}

export function usePrompt(): ShowPrompt {
  return useRequiredContext(PromptContext, 'PromptProvider');
}

export function PromptProvider({ children }: { children: ReactNode }): ReactElement {
  const [prompts, setPrompts] = useState<OpenPrompt[]>([]);
  const showPrompt = useMemo<ShowPrompt>(
    () => (options) =>
      new Promise((resolve) => {
        setPrompts((queue) => [
          ...queue,
          { ...options, resolve: resolve as OpenPrompt['resolve'] },
        ]);
      }),
    [],
  );

  const prompt = prompts.at(0);
  const closePrompt = (value: string | null): void => {
    setPrompts((queue) => queue.filter((queued) => queued !== prompt));
    prompt?.resolve(value);
  };
  return (
    <PromptContext value={showPrompt}>
      {children}
      {prompt && <PromptDialog {...prompt} onClose={closePrompt} />}
    </PromptContext>
  );
}

interface PromptDialogProps extends PromptOptions<string> {
  onClose: (value: string | null) => void;
}

function PromptDialog({
  title,
  message,
  choices,
  cancelLabel,
  onClose,
}: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const availableChoices = choices.filter((choice) => choice !== false);
  const defaultCancelLabel = availableChoices.length > 0 ? t('common.cancel') : t('common.close');
  const buttons = (
    <>
      {availableChoices.map(({ value, label, variant }) => (
        <Button key={value} label={label} variant={variant} onPress={() => onClose(value)} />
      ))}
      <Button
        label={cancelLabel ?? defaultCancelLabel}
        variant="text"
        onPress={() => onClose(null)}
      />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onDismiss={() => onClose(null)}>
      <Text variant="bodyLarge" tone="muted">
        {message}
      </Text>
    </Dialog>
  );
}
