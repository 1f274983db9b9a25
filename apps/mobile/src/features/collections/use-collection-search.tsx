import { normalizeSearchText, splitSearchWords } from '@photo-proof/api';
import { useState, type ReactNode } from 'react';
import { Row } from '../../ui/row';
import { SearchField } from '../../ui/search-field';
import type { CollectionOption } from './collection-store';

const MAX_COUNT_WITHOUT_SEARCH = 6;

/** `searchField` is absent while the collections are few enough to scan. */
export function useCollectionSearch(options: CollectionOption[]): {
  matches: CollectionOption[];
  searchField: ReactNode;
} {
  const [query, setQuery] = useState('');
  const words = splitSearchWords(query);
  return {
    matches: options.filter(({ name }) => words.every((word) => normalizeSearchText(name).includes(word))),
    searchField: (options.length > MAX_COUNT_WITHOUT_SEARCH || query !== '') && (
      <Row>
        <SearchField
          label="Search collections"
          placeholder="Search by name"
          query={query}
          onChange={setQuery}
        />
      </Row>
    ),
  };
}
