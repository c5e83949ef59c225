import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Stack from './Stack';

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export default function Field({ label, error, children }: FieldProps) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs">
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </Stack>
  );
}
