import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortRecords } from '../../domain/records';
import type { ValueFieldProps } from '../../ui/form/field-frame';
import { SelectField } from '../../ui/form/select-field';
import { Icon } from '../../ui/icon';
import { GroupDialog } from '../meters/group-dialog';
import { useHousehold } from '../shell/store-context';

const NEW_GROUP_OPTION = 'new';

export function GroupField({
  label,
  value,
  onChange,
}: ValueFieldProps<string | null>): ReactElement {
  const { t } = useTranslation();
  const { groups } = useHousehold();
  const [isCreating, setIsCreating] = useState(false);
  const options = [
    { value: null, label: t('meters.group.none') },
    ...sortRecords(groups).map((group) => ({ value: group.id, label: group.name })),
    { value: NEW_GROUP_OPTION, label: t('meters.group.new'), leading: <Icon source={Plus} /> },
  ];
  return (
    <>
      <SelectField
        label={label}
        options={options}
        value={value}
        onChange={(option) =>
          option === NEW_GROUP_OPTION ? setIsCreating(true) : onChange(option)
        }
      />
      {isCreating && (
        <GroupDialog
          onSaved={(group) => onChange(group.id)}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
