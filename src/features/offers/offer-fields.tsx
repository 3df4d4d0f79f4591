import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoreSection } from '../../ui/form/more-section';
import { Notice } from '../../ui/notice';
import { BonusField, ContractNameField, TaxField } from '../billing/contract-editor/bound-fields';
import type { ContractFieldsProps, ContractForm } from '../billing/contract-editor/contract-form';
import { FurtherPriceFields, MainPriceFields } from '../billing/contract-editor/prices-fields';

const COLLAPSED_FIELD_NAMES = ['prices.tiers', 'prices.charges', 'taxPercent'] as const;

export function OfferFields(props: ContractFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form } = props;
  return (
    <>
      <MainPriceFields {...props} path="prices" />
      <AdditionsNotice form={form} />
      <BonusField form={form} />
      <ContractNameField form={form} />
      <MoreSection
        description={t('offers.moreDescription')}
        hasError={COLLAPSED_FIELD_NAMES.some(
          (name) => form.getFieldState(name, form.formState).invalid,
        )}
      >
        <FurtherPriceFields {...props} path="prices" />
        <TaxField form={form} />
      </MoreSection>
    </>
  );
}

/** Names the collapsed fields that raise the result, since a new offer inherits them. */
function AdditionsNotice({ form }: { form: ContractForm }): ReactElement | null {
  const { t } = useTranslation();
  const [charges, tax] = useWatch({
    control: form.control,
    name: ['prices.charges', 'taxPercent'],
  });
  const taxName = tax.value === null ? '' : t('billing.tax', { percent: `${tax.text}\u00a0%` });
  const names = [...charges.map(({ name }) => name.trim()), taxName].filter(Boolean);
  if (names.length === 0) return null;
  return <Notice message={t('offers.additions', { names: names.join(', ') })} />;
}
