import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DATE_ORDERS, type DateOrder } from '../../domain/import/cells/date-cell';
import { ASSIGNABLE_ROLES, reassignRole, type Column } from '../../domain/import/columns/column';
import type { DecimalMark } from '../../domain/numbers/parse-typed-number';
import { Card, Section } from '../../ui/card';
import { MoreSection } from '../../ui/form/more-section';
import { SelectField } from '../../ui/form/select-field';
import { SwitchRow } from '../../ui/form/switch-field';
import { getColumnTitle } from './describe-import';
import type { ImportDraft } from './use-import-draft';

const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 26;

export function FormatSettings({ draft }: { draft: ImportDraft }): ReactElement {
  const { t } = useTranslation();
  const { analysis, options, changeOptions } = draft;
  const hasReadingsWithoutTime = draft.assignments.some(
    ({ series }) =>
      ['cumulative', 'level'].includes(series.kind) &&
      series.entries.some(({ hasTime }) => !hasTime),
  );
  const usedRoles = new Set(
    analysis.columns
      .flat()
      .map(({ role }) => role)
      .filter((role) => role !== 'ignored'),
  );
  const automatic = { value: undefined, label: t('import.format.automatic') };
  return (
    <>
      {hasReadingsWithoutTime && (
        <Card isList>
          <SwitchRow
            label={t('import.format.endOfDay')}
            hint={t('import.format.endOfDayHint')}
            value={options.isEndOfDay ?? analysis.isEndOfDay}
            onChange={(isEndOfDay) => changeOptions({ isEndOfDay })}
          />
        </Card>
      )}
      <MoreSection
        title={t('import.format.title')}
        description={[...usedRoles].map((role) => t(`import.roles.${role}`)).join(', ')}
        hasError={analysis.series.length === 0}
      >
        <Card>
          <SelectField<DateOrder | undefined>
            label={t('import.format.dateOrder')}
            options={[
              automatic,
              ...DATE_ORDERS.map((value) => ({
                value,
                label: t(`import.format.dateOrders.${value}`),
              })),
            ]}
            value={options.dateOrder}
            onChange={(dateOrder) => changeOptions({ dateOrder })}
          />
          <SelectField<DecimalMark | undefined>
            label={t('import.format.decimalMark')}
            options={[
              automatic,
              { value: ',', label: t('import.format.comma') },
              { value: '.', label: t('import.format.point') },
            ]}
            value={options.decimalMark}
            onChange={(decimalMark) => changeOptions({ decimalMark, columnMarks: {} })}
          />
        </Card>
        {analysis.columns.map((columns, tableIndex) => (
          <ColumnRoleFields
            key={tableIndex}
            draft={draft}
            columns={columns}
            tableIndex={tableIndex}
          />
        ))}
      </MoreSection>
    </>
  );
}

interface ColumnRoleFieldsProps {
  draft: ImportDraft;
  columns: Column[];
  tableIndex: number;
}

function ColumnRoleFields({ draft, columns, tableIndex }: ColumnRoleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { name } = draft.source.tables[tableIndex].table;
  return (
    <Section title={name ? t('import.format.columnsOf', { name }) : t('import.format.columns')}>
      <Card>
        {columns
          .filter(({ sample }) => sample.length > 0)
          .map(({ index, header, role, sample }) => (
            <SelectField
              key={index}
              label={getColumnTitle(t, header, index)}
              hint={sample
                .slice(0, EXAMPLE_COUNT)
                .map((cell) => String(cell).trim().slice(0, MAX_EXAMPLE_LENGTH))
                .join(' · ')}
              options={[...new Set([...ASSIGNABLE_ROLES, role])].map((value) => ({
                value,
                label: t(`import.roles.${value}`),
              }))}
              value={role}
              onChange={(newRole) =>
                draft.changeOptions({
                  columnRoles: {
                    ...draft.options.columnRoles,
                    [tableIndex]: reassignRole(columns, index, newRole),
                  },
                })
              }
            />
          ))}
      </Card>
    </Section>
  );
}
