import { createContext, useContext } from 'react';
import type { Actor } from '../shared/api/generated/visitRules';
import type { Profile } from '../shared/api/types';
import type { ReferenceData } from './localQueries';

/** The active organization as the signed-in member sees it. */
export interface Workspace extends ReferenceData {
  profile: Profile;
  actor: Actor & { departmentId: string | null };
  /** The subscription has ended. Computed from the cached `writableUntil`, so it holds offline. */
  isReadOnly: boolean;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

/** The estimated server time in milliseconds. It advances a few times a minute. */
export const CurrentTimeContext = createContext(0);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace was called outside WorkspaceContext');
  return workspace;
}

export function useCurrentTime(): number {
  return useContext(CurrentTimeContext);
}
