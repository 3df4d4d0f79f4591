import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Divide from 'lucide-react-native/icons/divide';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../domain/time/local-date';
import { useFormatter } from '../../i18n/formatter-context';
import { Button, IconButton } from '../../ui/button';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FormField } from '../../ui/form/form-field';
import { NameDialog } from '../../ui/form/name-dialog';
import { NumberField } from '../../ui/form/number-field';
import { EMPTY_NUMBER_INPUT } from '../../ui/form/number-input';
import { Column, Row } from '../../ui/layout';
import { MenuButton } from '../../ui/overlay/menu-button';
import { spacing } from '../../ui/theme';
import type { MeterForm } from './meter-form';

const FACTOR_DECIMALS = 4;

interface FactorFieldsProps {
  form: MeterForm;
  sourceIndex: number;
}

export function FactorFields({ form, sourceIndex }: FactorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: `sources.${sourceIndex}.factors`,
  });
  return (
    <>
      {fields.map((field, index) => (
        <FactorEditor
          key={field.id}
          form={form}
          path={`sources.${sourceIndex}.factors.${index}`}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="secondary"
        label={t('virtualMeters.addFactor')}
        onPress={() =>
          append({ name: '', value: EMPTY_NUMBER_INPUT, changes: [], isDivisor: false })
        }
      />
    </>
  );
}

interface FactorEditorProps {
  form: MeterForm;
  path: `sources.${number}.factors.${number}`;
  onRemove: () => void;
}

function FactorEditor({ form, path, onRemove }: FactorEditorProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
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

function FieldsWithAction({
  action,
  children,
}: {
  action: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Row align="flex-start">
      <Column gap="sm" fill>
        {children}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  change: { paddingLeft: spacing.lg },
  // Aligns the button with the input below the field's label.
  action: { marginTop: spacing.xl },
});
