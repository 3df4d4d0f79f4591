import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Divide from 'lucide-react-native/icons/divide';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import {
  FormProvider,
  useFieldArray,
  useFormContext,
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../domain/time/local-date';
import { useFormatter } from '../../i18n/formatter-context';
import { Button, IconButton } from '../../ui/button';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FieldsWithAction } from '../../ui/form/fields-with-action';
import { FormField } from '../../ui/form/form-field';
import { NameDialog } from '../../ui/form/name-dialog';
import { NumberField } from '../../ui/form/number-field';
import { EMPTY_NUMBER_INPUT } from '../../ui/form/number-input';
import { MenuButton } from '../../ui/overlay/menu-button';
import { spacing } from '../../ui/theme';
import type { FactorValues } from './factor-form';

const FACTOR_DECIMALS = 4;

/** The two paths at which a form can hold factors: a contract's, and a virtual meter's. */
interface FactorFormValues {
  factors: FactorValues[];
  sources: { factors: FactorValues[] }[];
}

type FactorsPath = 'factors' | `sources.${number}.factors`;

interface FactorFieldsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  path: FactorsPath;
}

export function FactorFields<Values extends Partial<FactorFormValues>>({
  form,
  path,
}: FactorFieldsProps<Values>): ReactElement {
  return (
    <FormProvider {...form}>
      <FactorList path={path} />
    </FormProvider>
  );
}

function FactorList({ path }: { path: FactorsPath }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<FactorFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: path });
  return (
    <>
      {fields.map((field, index) => (
        <FactorEditor key={field.id} path={`${path}.${index}`} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('virtualMeters.addFactor')}
        onPress={() =>
          append({ name: '', value: EMPTY_NUMBER_INPUT, changes: [], isDivisor: false })
        }
      />
    </>
  );
}

interface FactorEditorProps {
  path: `${FactorsPath}.${number}`;
  onRemove: () => void;
}

function FactorEditor({ path, onRemove }: FactorEditorProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const form = useFormContext<FactorFormValues>();
  const { control } = form;
  const [isRenaming, setIsRenaming] = useState(false);
  const [name, isDivisor] = useWatch({ control, name: [`${path}.name`, `${path}.isDivisor`] });
  const changes = useFieldArray({ control, name: `${path}.changes` });
  const title = name || t('virtualMeters.factor');

  const menuItems = [
    {
      label: t('virtualMeters.addChange'),
      description: t('virtualMeters.addChangeDescription'),
      icon: CalendarPlus,
      onPress: () =>
        changes.append({ from: toLocalDate(Date.now(), timeZone), value: EMPTY_NUMBER_INPUT }),
    },
    { label: t('common.rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
    {
      label: isDivisor ? t('virtualMeters.multiplyInstead') : t('virtualMeters.divideInstead'),
      icon: isDivisor ? X : Divide,
      onPress: () => form.setValue(`${path}.isDivisor`, !isDivisor, { shouldDirty: true }),
    },
    { label: t('common.remove'), icon: Trash, isDestructive: true, onPress: onRemove },
  ];
  return (
    <>
      <FieldsWithAction
        action={
          <MenuButton
            label={t('common.actionsFor', { name: title })}
            title={title}
            items={menuItems}
          />
        }
      >
        <FormField
          control={control}
          name={`${path}.value`}
          render={(field) => (
            <NumberField
              {...field}
              label={`${isDivisor ? '÷' : '×'} ${title}`}
              expectedDecimals={FACTOR_DECIMALS}
            />
          )}
        />
      </FieldsWithAction>
      {changes.fields.map((change, index) => (
        <View key={change.id} style={styles.change}>
          <FieldsWithAction
            action={
              <IconButton
                label={t('virtualMeters.removeChange')}
                icon={Trash}
                onPress={() => changes.remove(index)}
              />
            }
          >
            <FormField
              control={control}
              name={`${path}.changes.${index}.from`}
              render={(field) => (
                <DateTimeField {...field} mode="date" label={t('virtualMeters.changeFrom')} />
              )}
            />
            <FormField
              control={control}
              name={`${path}.changes.${index}.value`}
              render={(field) => (
                <NumberField
                  {...field}
                  label={t('virtualMeters.newValue')}
                  expectedDecimals={FACTOR_DECIMALS}
                />
              )}
            />
          </FieldsWithAction>
        </View>
      ))}
      {isRenaming && (
        <NameDialog
          title={t('common.rename')}
          initialName={name}
          onDismiss={() => setIsRenaming(false)}
          onSubmit={(newName) => {
            form.setValue(`${path}.name`, newName, { shouldDirty: true });
            setIsRenaming(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  change: { paddingLeft: spacing.lg },
});
