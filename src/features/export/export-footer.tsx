import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Text } from '../../ui/text';

interface ExportFooterProps {
  label: string;
  errors: FieldErrors;
  onSubmit: () => void;
}

export function ExportFooter({ label, errors, onSubmit }: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {Object.keys(errors).length > 0 && <Text tone="error">{t('form.checkFields')}</Text>}
      <Button label={label} icon={Share} onPress={onSubmit} />
    </>
  );
}
