import { splitSearchTerms } from '../../apps/mobile/src/chat/search/highlight';
import {
  queryMatchingMessages,
  SEARCH_PAGE_SIZE,
} from '../../apps/mobile/src/database/chat/search-queries';

/** Resolves to the bodies of the first page of results. */
export async function searchBodies({ database }, searchText, options) {
  const search = {
    section: 'messages',
    terms: splitSearchTerms(searchText),
    limit: SEARCH_PAGE_SIZE,
    ...options,
  };
  const records = await queryMatchingMessages(database, search).fetch();
  return records.map(record => record.value.body);
}
