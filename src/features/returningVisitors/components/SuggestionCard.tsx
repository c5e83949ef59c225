import AppText from '../../../shared/components/AppText';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import { formatDay, joinParts } from '../../../shared/i18n/formatting';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { getShownVisit, type Suggestion } from '../services/buildSuggestions';
import SuggestedVisitor from './SuggestedVisitor';
import SuggestionStatus from './SuggestionStatus';

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** Null once the suggestion has filled the form. */
  action: ButtonProps | null;
}

/** The only suggestion, in the tablet's side column. */
export default function SuggestionCard({ suggestion, action }: SuggestionCardProps) {
  const { namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  const { checkedInAt, purposeId, departmentId } = getShownVisit(suggestion);
  return (
    <Card gap="md">
      <SuggestionStatus suggestion={suggestion} />
      <SuggestedVisitor suggestion={suggestion} photoSize={64}>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinParts(
            checkedInAt && formatDay(checkedInAt, organization.timezone, now),
            namesById[purposeId],
            namesById[departmentId],
          )}
        </AppText>
      </SuggestedVisitor>
      {action && <Button {...action} variant="secondary" />}
    </Card>
  );
}
