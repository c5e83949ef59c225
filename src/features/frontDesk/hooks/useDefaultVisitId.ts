import { useState } from 'react';

/**
 * The first visit that the list `listKey` showed. It does not follow later changes to the list,
 * so an arrival at another desk never replaces the detail pane while the guard is using it.
 */
export function useDefaultVisitId(listKey: string, visits: { id: string }[] | undefined) {
  const [selection, setSelection] = useState<{ listKey: string; visitId?: string }>({ listKey });
  const firstVisitId = visits?.[0]?.id;
  const isStale = selection.listKey !== listKey || (!selection.visitId && firstVisitId);
  if (visits && isStale) setSelection({ listKey, visitId: firstVisitId });
  return selection.visitId;
}
