import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { createI18n } from '../create-i18n';
import { LANGUAGES, type Language } from '../language';
import { listFaqItems } from './faq';
import { createFaqSearch } from './search-faq';

function listItems(language: Language) {
  return listFaqItems(createI18n(language).t, language);
}

function searchQuestions(language: Language, query: string) {
  return createFaqSearch(listItems(language))(query).map(({ question }) => question);
}

test('each link leads to a route', () => {
  const routes = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => `/${name.replaceAll(sep, '/').replace(/\(tabs\)\/|(\/?index)?\.tsx$/g, '')}`);

  for (const { path } of listItems('en').flatMap(({ links }) => links))
    expect(routes).toContain(path);
});

test.each(LANGUAGES)('each question in %s finds its own answer first', (language) => {
  for (const { question } of listItems(language))
    expect(searchQuestions(language, question)[0]).toBe(question);
});

test('an answer quotes the label that the screen shows', () => {
  const label = createI18n('de').t('readings.add');

  expect(listItems('de')[0].answer.join()).toContain(`„${label}“`);
});

test.each([
  ['en', 'older readings', /by hand/],
  ['en', 'how can I add past readings?', /by hand/],
  ['en', 'csv', /CSV/],
  ['en', 'exchanges', /replaced/],
  ['en', 'virtual meters', /virtual meter/],
  ['en', 'gas m3', /convert gas/],
  ['en', 'billing', /refund/],
  ['en', 'new phone', /new phone/],
  ['en', 'forgot password', /PIN/],
  ['de', 'alte Stände nachtragen', /von Hand/],
  ['de', 'excel', /CSV/],
  ['de', 'ZAEHLERWECHSEL', /Zählerwechsel/],
  ['de', 'tausch', /Zählerwechsel/],
  ['de', 'virtuelle zahler', /virtueller Zähler/],
  ['de', 'Brennwert', /Gas/],
  ['de', 'Nachzahlung', /Abrechnung/],
  ['de', 'neues Handy', /neues Handy/],
  ['de', 'Passwort vergessen', /PIN/],
] as const)('in %s, %j finds %s first', (language, query, expected) => {
  expect(searchQuestions(language, query)[0]).toMatch(expected);
});

test.each(['zeppelin', '(.*', '電気'])('%j finds nothing', (query) => {
  expect(searchQuestions('en', query)).toEqual([]);
});
