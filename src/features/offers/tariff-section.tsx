import { sort } from 'd3-array';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasEnded } from '../../domain/billing/contract-queries';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import { compareOffer } from '../../domain/offers/compare-offer';
import { findOpenDeadline } from '../../domain/offers/notice-deadlines';
import { getNoticeDeadline } from '../../domain/offers/notice-period';
import { useFormatter } from '../../i18n/formatter-context';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useToday } from '../shell/use-today';
import { describeAdvantage } from './describe-advantage';
import { openNoticePeriodForm, openOfferForm } from './offer-routes';

/** Lists the contract's offers, best first, and its notice period. */
export function TariffSection({ subject }: { subject: BillingSubject }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { household, contract } = subject;
  const comparedOffers = household.offers
    .filter(({ contractId }) => contractId === contract.id)
    .map((offer) => ({ offer, comparison: compareOffer(subject, offer, today) }));
  const rankedOffers = sort(comparedOffers, ({ comparison }) => comparison?.offerCost);
  return (
    <Section title={t('offers.title')}>
      <Card isList>
        {rankedOffers.map(({ offer, comparison }) => (
          <ListRow
            key={offer.id}
            icon={Tag}
            title={offer.name || t('offers.offer')}
            description={
              comparison
                ? describeAdvantage(t, formatter, contract, comparison.advantage).text
                : t('offers.tooEarly')
            }
            onPress={() => openOfferForm(contract.id, offer.id)}
          />
        ))}
        <ListRow
          icon={Scale}
          title={t('offers.compare')}
          description={t('offers.compareDescription')}
          onPress={() => openOfferForm(contract.id)}
        />
        {!hasEnded(contract, today) && <NoticePeriodRow subject={subject} />}
      </Card>
    </Section>
  );
}

function NoticePeriodRow({ subject }: { subject: BillingSubject }): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatter();
  const today = useToday();
  const { household, contract } = subject;
  const renderRow = (title: string, description: string): ReactElement => (
    <ListRow
      icon={BellRing}
      title={title}
      description={description}
      onPress={() => openNoticePeriodForm(contract.id)}
    />
  );
  if (!contract.noticePeriod)
    return renderRow(t('offers.notice.add'), t('offers.notice.addDescription'));

  const lastDay = getNoticeDeadline(contract.noticePeriod);
  const date = formatLocalDate(lastDay);
  if (lastDay < today)
    return renderRow(t('offers.notice.passed', { date }), t('offers.notice.passedHint'));
  const isOpen = findOpenDeadline(household, contract) !== null;
  return renderRow(
    t('offers.notice.deadline', { date }),
    t(isOpen ? 'offers.notice.reminderOn' : 'offers.notice.reminderOff'),
  );
}
