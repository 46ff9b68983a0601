import { useState } from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import TextField from '../components/forms/TextField';
import LegalNotice from '../components/guidance/LegalNotice';
import Header from '../components/Header';
import Row from '../components/Row';
import RowList from '../components/RowList';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import { GLOSSARY } from '../constants/guidance/glossary';

/** Lists the terms that contain `query`, then those whose meaning does. */
const searchTerms = (query) => {
  const containsQuery = (text) => text.toLowerCase().includes(query.trim().toLowerCase());
  const terms = Object.keys(GLOSSARY);
  return [
    ...new Set([
      ...terms.filter(containsQuery),
      ...terms.filter((term) => containsQuery(GLOSSARY[term])),
    ]),
  ];
};

const GlossaryScreen = () => {
  const [query, setQuery] = useState('');

  return (
    <Screen header={<Header caption="Guidance" />}>
      <RowList
        data={searchTerms(query)}
        keyExtractor={(term) => term}
        renderRow={(term) => (
          <Row title={term} titleVariant="cardTitle">
            <AppText color="onSurfaceVariant">{GLOSSARY[term]}</AppText>
          </Row>
        )}
        header={
          <>
            <ScreenTitle title="Court words" />
            <TextField
              label="Search court words"
              isLabelHidden
              placeholder="Search for a word"
              returnKeyType="search"
              autoCapitalize="none"
              autoCorrect={false}
              value={query}
              onChange={setQuery}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No match"
            message="Try fewer letters. At court, it is fine to ask what a word means."
          >
            <Button label="Show all words" variant="outlined" onPress={() => setQuery('')} />
          </EmptyState>
        }
        footer={<LegalNotice />}
      />
    </Screen>
  );
};

export default GlossaryScreen;
