import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveMeterStyles } from '../../db/style-writes';
import type { Meter } from '../../domain/meters/meter';
import type { MeterStyle } from '../../domain/styling/plan-style-import';
import { FormScreen } from '../../ui/form/form-screen';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { navigateBack } from '../../ui/navigate-back';
import { useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useStore } from '../shell/store-context';
import { StyleFields } from './style-fields';
import { StylePreview } from './style-preview';

export function MeterStyleScreen(): ReactElement {
  const meter = useRouteMeter();
  return meter ? <MeterStyleForm meter={meter} /> : <NotFoundScreen />;
}

function MeterStyleForm({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const form = useForm<MeterStyle>({ defaultValues: { color: meter.color, icon: meter.icon } });
  const { control } = form;
  const [color, icon] = useWatch({ control, name: ['color', 'icon'] });
  const submission = useFormSubmit(form, async (style) => {
    await store.write((writer) =>
      saveMeterStyles(writer, store.getHousehold(), new Map([[meter.id, style]])),
    );
    return navigateBack;
  });
  return (
    <FormScreen title={t('styling.title')} subtitle={meter.name} submission={submission}>
      <StylePreview color={color} icon={icon} />
      <StyleFields form={form} />
    </FormScreen>
  );
}
