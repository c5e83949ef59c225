import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import {
  getVisitorQueries,
  type VisitorSearch,
} from '../../../shared/api/generated/returningVisitorRules';
import { MAX_SEARCH_LENGTH } from '../../../shared/api/generated/searchRules';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { buildSuggestions, isSearchMatch, type Suggestion } from '../services/buildSuggestions';
import {
  useFindReturningVisitorsQuery,
  useListMatchingVisitsQuery,
} from '../services/returningVisitorsApi';

const DEBOUNCE_MS = 200;

/** Matches from the device at once, joined by the server's when they arrive. */
export function useSuggestions({ name, phone }: VisitorSearch): Suggestion[] {
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const isOffline = useAppSelector(selectIsOffline);
  const [search, setSearch] = useState<VisitorSearch>({ name: '', phone: '' });
  useEffect(() => {
    const nextSearch = {
      name: name.slice(0, MAX_SEARCH_LENGTH),
      phone: phone.slice(0, MAX_SEARCH_LENGTH),
    };
    const timer = setTimeout(() => setSearch(nextSearch), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [name, phone]);

  const isServerSearched = getVisitorQueries(search).length > 0 && !isOffline;
  // `data` keeps the previous result during a request, so that cards do not flicker while typing.
  const local = useListMatchingVisitsQuery(search).data;
  const { data, isError } = useFindReturningVisitorsQuery(isServerSearched ? search : skipToken);
  if (!local) return [];

  // Only the device's rows show who is on site, so a visitor whom they do not cover is left out.
  const serverVisitors =
    isServerSearched && !isError && getVisitorQueries(local.search).length > 0
      ? (data?.items ?? [])
      : [];
  const coveredVisitors = serverVisitors.filter(({ lastVisit }) =>
    isSearchMatch(lastVisit, local.search),
  );
  return buildSuggestions(local.visits, coveredVisitors, timezone, now);
}
