import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActionListener } from '../../../store/hooks';
import { visitorCheckedIn } from '../../registration/services/visitorCheckedIn';
import type { DeskView } from './useFrontDesk';

/** Choosing a counter, or checking a visitor in, clears the search and the chosen row. */
export function useDeskSelection() {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [checkedInVisitId, setCheckedInVisitId] = useState<string>();
  const [resetKey, setResetKey] = useState(0);

  function resetSelection(visitId?: string): void {
    setSearch('');
    setCheckedInVisitId(visitId);
    setResetKey(resetKey + 1);
  }

  function selectView(view: DeskView): void {
    navigation.navigate('FrontDesk', { view });
    resetSelection();
  }

  useActionListener(visitorCheckedIn, ({ visitId }) => resetSelection(visitId));
  return {
    search,
    setSearch,
    selectView,
    /** The visit that this device has just checked in. Undefined during a search. */
    checkedInVisitId: search === '' ? checkedInVisitId : undefined,
    /** The `key` of the components that hold the search text and the chosen row. */
    resetKey,
  };
}
