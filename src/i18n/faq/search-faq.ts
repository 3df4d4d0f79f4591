import { max, sort, sum } from 'd3-array';

import type { FaqText } from './faq-entry';

/** A shorter term matches only a word's start: "pin" is not in "typing", but "wechsel" is in "Zählerwechsel". */
const MIN_INFIX_LENGTH = 4;

/** Makes "Zähler", "Zaehler" and "zahler" equal, and puts a space before each word. */
function normalizeText(text: string): string {
  return ` ${text}`
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[^\p{L}\d]+/gu, ' ');
}

/** Drops common English and German endings, so that "exchanges" finds "exchange". */
function toSearchTerm(word: string): string {
  if (word.length < MIN_INFIX_LENGTH) return ` ${word}`;
  const stem = word.replace(/(ing|ed|en|es|e|s)$/, '');
  return stem.length < MIN_INFIX_LENGTH ? word : stem;
}

/**
 * Returns a function that finds the items containing the most words of a query. Matches in the
 * question rank first, then matches in the keywords.
 */
export function createFaqSearch<Item extends FaqText>(
  items: readonly Item[],
): (query: string) => Item[] {
  const documents = items.map((item) => ({
    item,
    question: normalizeText(item.question),
    keywords: normalizeText(item.keywords),
    fullText: normalizeText([item.question, item.keywords, ...item.answer.flat()].join(' ')),
  }));

  return (query) => {
    const terms = normalizeText(query).split(' ').filter(Boolean).map(toSearchTerm);
    const countTerms = (text: string): number => sum(terms, (term) => Number(text.includes(term)));
    const bestCount = max(documents, ({ fullText }) => countTerms(fullText));
    if (!bestCount) return [];
    const matches = documents.filter(({ fullText }) => countTerms(fullText) === bestCount);
    return sort(
      matches,
      ({ question, keywords }) => -2 * countTerms(question) - countTerms(keywords),
    ).map(({ item }) => item);
  };
}
