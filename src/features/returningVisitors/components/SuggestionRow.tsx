import type { ReactNode } from 'react';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Icon from '../../../shared/components/Icon';
import Stack from '../../../shared/components/Stack';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import type { Suggestion } from '../services/buildSuggestions';
import SuggestedVisitor from './SuggestedVisitor';
import SuggestionStatus from './SuggestionStatus';

interface SuggestionRowProps {
  suggestion: Suggestion;
  /** Null once the suggestion has filled the form. */
  action: ButtonProps | null;
  /** A further line of text. */
  children?: ReactNode;
}

export default function SuggestionRow({ suggestion, action, children }: SuggestionRowProps) {
  const styles = useStyles();
  return (
    <Stack isRow isWrapping gap="sm" style={styles.row}>
      <SuggestedVisitor suggestion={suggestion} photoSize={48} style={styles.visitor}>
        {children}
        <SuggestionStatus suggestion={suggestion} isSmall />
      </SuggestedVisitor>
      {action ? <Button {...action} size="small" /> : <Icon name="onSite" color="success" />}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  // With large text, the button wraps under the visitor instead of squeezing the name.
  visitor: { flex: 1, minWidth: '66%' },
}));
