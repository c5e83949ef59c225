import { addListener, type ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();

/** Calls `onAction` for each such action that is dispatched while the component is mounted. */
export function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  onAction: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent(onAction);
  useEffect(() => {
    const unsubscribe = dispatch(
      addListener({ actionCreator, effect: ({ payload }) => handleAction(payload) }),
    );
    return () => unsubscribe();
  }, [dispatch, actionCreator]);
}
