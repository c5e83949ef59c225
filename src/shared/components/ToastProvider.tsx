import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import ToastCard, { type Toast } from './ToastCard';

const DEFAULT_DURATION_MS = 5000;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}

export default function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [toast] = toasts;
  const showToast = useCallback(
    (next: Toast) => setToasts(([current]) => (current?.isPinned ? [current, next] : [next])),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timer = setTimeout(
      () => setToasts((queue) => queue.slice(1)),
      toast.durationMs ?? DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress() {
    toast?.onPress?.();
    setToasts((queue) => queue.slice(1));
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastCard key={toast.title} toast={toast} onPress={handlePress} />}
    </ToastContext>
  );
}
