import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseColor } from '../../domain/styling/parse-color';
import type { MeterStyle } from '../../domain/styling/plan-style-import';
import { Button } from '../../ui/button';
import { OverlayTextField } from '../../ui/form/overlay-text-field';
import { Dialog } from '../../ui/overlay/dialog';
import { StylePreview } from './style-preview';

interface CustomColorDialogProps {
  initialStyle: MeterStyle;
  /** Receives `#rrggbb`. */
  onSubmit: (color: string) => void;
  onDismiss: () => void;
}

export function CustomColorDialog({
  initialStyle,
  onSubmit,
  onDismiss,
}: CustomColorDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialStyle.color.toUpperCase());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const color = parseColor(text);
  const submitColor = (): void => {
    setIsSubmitted(true);
    if (color) onSubmit(color);
  };
  const buttons = (
    <>
      <Button label={t('styling.custom.apply')} onPress={submitColor} />
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </>
  );
  return (
    <Dialog title={t('styling.custom.title')} buttons={buttons} onDismiss={onDismiss}>
      <OverlayTextField
        label={t('styling.custom.code')}
        initialValue={text}
        onChange={setText}
        hint={t('styling.custom.hint')}
        error={isSubmitted && !color ? t('styling.custom.invalid') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitColor}
      />
      <StylePreview color={color ?? initialStyle.color} icon={initialStyle.icon} />
    </Dialog>
  );
}
