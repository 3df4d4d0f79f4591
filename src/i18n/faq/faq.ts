import type { TFunction } from 'i18next';

import type { Language } from '../language';
import { listCostEntries } from './cost-entries';
import { listDataEntries } from './data-entries';
import type { FaqLink, FaqText, QuoteLabel } from './faq-entry';
import { listFuelEntries } from './fuel-entries';
import { listMeterEntries } from './meter-entries';
import { listReadingEntries } from './reading-entries';

const TOPICS = [
  { name: 'readings', listEntries: listReadingEntries },
  { name: 'meters', listEntries: listMeterEntries },
  { name: 'fuel', listEntries: listFuelEntries },
  { name: 'costs', listEntries: listCostEntries },
  { name: 'data', listEntries: listDataEntries },
] as const;

export interface FaqItem extends FaqText {
  topic: string;
  links: FaqLink[];
}

export function listFaqItems(t: TFunction, language: Language): FaqItem[] {
  const quoteLabel: QuoteLabel = (key) => t('help.quotedLabel', { label: t(key) });
  return TOPICS.flatMap(({ name, listEntries }) =>
    listEntries(quoteLabel).map((entry) => ({
      ...entry[language],
      topic: t(`help.topics.${name}`),
      links: entry.links,
    })),
  );
}
