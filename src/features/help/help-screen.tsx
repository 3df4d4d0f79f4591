import { groups } from 'd3-array';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFaqItems, type FaqItem } from '../../i18n/faq/faq';
import { createFaqSearch } from '../../i18n/faq/search-faq';
import { useLanguage } from '../../i18n/use-language';
import { Card, Section } from '../../ui/card';
import { TextField } from '../../ui/form/text-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { TwoColumns } from '../../ui/two-columns';
import { FaqList } from './faq-list';
import { ContactRow, TutorialRow } from './help-rows';

const MAX_QUERY_LENGTH = 200;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const items = useMemo(() => listFaqItems(t, language), [t, language]);
  const searchFaq = useMemo(() => createFaqSearch(items), [items]);
  return (
    <Screen width="wide" title={t('help.title')}>
      <TextField
        label={t('common.search')}
        placeholder={t('help.searchExample')}
        value={query}
        onChange={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        autoCapitalize="none"
      />
      {query.trim() === '' ? (
        <AllTopics items={items} />
      ) : (
        <SearchResults matches={searchFaq(query)} />
      )}
    </Screen>
  );
}

function AllTopics({ items }: { items: FaqItem[] }): ReactElement {
  const lists = groups(items, ({ topic }) => topic).map(([topic, topicItems]) => (
    <FaqList key={topic} title={topic} items={topicItems} />
  ));
  const splitIndex = Math.ceil(lists.length / 2);
  return (
    <TwoColumns
      first={lists.slice(0, splitIndex)}
      second={
        <>
          {lists.slice(splitIndex)}
          <MoreHelp />
        </>
      }
    />
  );
}

function SearchResults({ matches }: { matches: FaqItem[] }): ReactElement {
  const { t } = useTranslation();
  const results =
    matches.length > 0 ? (
      <FaqList title={t('help.matchCount', { count: matches.length })} items={matches} />
    ) : (
      <Notice message={t('common.noMatches')} />
    );
  return <TwoColumns first={results} second={<MoreHelp />} />;
}

function MoreHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('help.moreHelp')}>
      <Card isList>
        <TutorialRow />
        <ContactRow />
      </Card>
    </Section>
  );
}
