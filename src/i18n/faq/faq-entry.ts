import type { ParseKeys } from 'i18next';

import type { Language } from '../language';

/** Returns a control's label in quotation marks, so that an answer follows a renamed control. */
export type QuoteLabel = (key: ParseKeys) => string;

export interface FaqText {
  question: string;
  /** A string is a paragraph, and an array a list of numbered steps. */
  answer: (string | string[])[];
  /** Further words that people search for. */
  keywords: string;
}

/** A `path` that contains this asks the user for a meter. */
export const METER_PLACEHOLDER = '[meterId]';

export interface FaqLink {
  labelKey: ParseKeys;
  path: string;
}

export type FaqEntry = Record<Language, FaqText> & { links: FaqLink[] };
