import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BillingSubject } from '../../domain/billing/projected-cost';
import { useFormatter } from '../../i18n/formatter-context';
import { FormScreen } from '../../ui/form/form-screen';
import { useFormSubmit } from '../../ui/form/use-form-submit';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { navigateBack } from '../../ui/navigate-back';
import { useRouteContract } from '../billing/billing-routes';
import { getPriceUnit } from '../billing/contract-editor/contract-form';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useDevice } from '../shell/services';
import { useStore } from '../shell/store-context';
import { DeleteRecordButton } from '../shell/undoable-delete-button';
import { useToday } from '../shell/use-today';
import { ComparisonCard } from './comparison-card';
import { OfferFields } from './offer-fields';
import {
  createOfferFormSchema,
  toNewOfferFormValues,
  toOfferFormValues,
  toOfferTerms,
} from './offer-form';

export function OfferScreen(): ReactElement {
  const subject = useRouteContract();
  const { offerId } = useLocalSearchParams<{ offerId?: string }>();
  if (!subject) return <NotFoundScreen />;
  return <OfferEditor key={offerId} subject={subject} offerId={offerId} />;
}

interface OfferEditorProps {
  subject: BillingSubject;
  /** Undefined for a new offer. */
  offerId: string | undefined;
}

function OfferEditor({ subject, offerId }: OfferEditorProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const formatter = useFormatter();
  const today = useToday();
  const { createId } = useDevice();
  const { household, meter, contract } = subject;
  // Read once, so that the delete button stays mounted to navigate away.
  const [storedOffer] = useState(household.offers.find(({ id }) => id === offerId));
  const priceUnit = getPriceUnit(subject, contract.conversion !== null);
  const schema = createOfferFormSchema(t, formatter, subject);
  const form = useValidatedForm(
    schema,
    storedOffer
      ? toOfferFormValues(t, formatter, subject, storedOffer)
      : toNewOfferFormValues(t, formatter, subject, today),
  );
  const [prices, taxPercent, bonus] = useWatch({
    control: form.control,
    name: ['prices', 'taxPercent', 'bonus'],
  });
  const typedValues = { prices, taxPercent, bonus };
  const isValid = schema.isValidSync(typedValues, { strict: true });

  const submission = useFormSubmit(form, async (values) => {
    const offer = {
      id: storedOffer?.id ?? createId(),
      meterId: meter.id,
      contractId: contract.id,
      name: values.name.trim(),
      ...toOfferTerms(values, priceUnit),
    };
    await store.write((writer) => writer.saveRecords('offers', [offer]));
    return navigateBack;
  });

  const deleteButton = storedOffer && (
    <DeleteRecordButton
      label={t('offers.delete')}
      confirmation={t('offers.deleted')}
      submission={submission}
      collection="offers"
      record={storedOffer}
    />
  );
  return (
    <FormScreen
      title={t('offers.compare')}
      subtitle={meter.name}
      submission={submission}
      actions={deleteButton}
    >
      <ComparisonCard
        subject={subject}
        terms={isValid ? toOfferTerms(typedValues, priceUnit) : null}
      />
      <OfferFields form={form} meter={meter} priceUnit={priceUnit} />
    </FormScreen>
  );
}
