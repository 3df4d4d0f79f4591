import type { ReactElement } from 'react';
import { FormProvider, useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MeterStyle } from '../../domain/styling/plan-style-import';
import { FormField } from '../../ui/form/form-field';
import { ColorPicker } from './color-picker';
import { IconPicker } from './icon-picker';

/** The color and icon fields of any form that holds a meter's style. */
export function StyleFields<Values extends MeterStyle>({
  form,
}: {
  form: UseFormReturn<Values>;
}): ReactElement {
  return (
    <FormProvider {...form}>
      <StylePickers />
    </FormProvider>
  );
}

function StylePickers(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<MeterStyle>();
  const icon = useWatch({ control, name: 'icon' });
  return (
    <>
      <FormField
        control={control}
        name="color"
        render={(field) => <ColorPicker {...field} label={t('styling.color')} icon={icon} />}
      />
      <FormField
        control={control}
        name="icon"
        render={(field) => <IconPicker {...field} label={t('styling.icon')} />}
      />
    </>
  );
}
