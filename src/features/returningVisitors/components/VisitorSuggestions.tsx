import { getLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import type { ButtonProps } from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import Stack from '../../../shared/components/Stack';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { parsePhone } from '../../../shared/utils/phone';
import { useWorkspace } from '../../../store/workspace';
import type { VisitForm } from '../../registration/hooks/useVisitForm';
import { getNewVisitInput } from '../../registration/services/getNewVisitInput';
import { useSuggestions } from '../hooks/useSuggestions';
import { getShownVisit, getVisitorKey, type Suggestion } from '../services/buildSuggestions';
import AppliedDetails from './AppliedDetails';
import SuggestionCard from './SuggestionCard';
import SuggestionRow from './SuggestionRow';

interface VisitorSuggestionsProps {
  form: VisitForm;
  /** Shown between the form's fields, not in a column of its own. */
  isInForm?: boolean;
  /** Called when the first suggestion that offers an action appears. */
  onAppear?(): void;
  /** Called after a suggestion has filled the form. */
  onApply?(): void;
  /** With it, a visitor's current visit is offered instead of their details. */
  onOpenVisit?(visit: Visit): void;
}

/** The known visitors who match the name and phone typed so far. */
export default function VisitorSuggestions({
  form,
  isInForm = false,
  onAppear,
  onApply,
  onOpenVisit,
}: VisitorSuggestionsProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [name, phone] = useWatch({ control: form.control, name: ['name', 'phone'] });
  const suggestions = useSuggestions({ name, phone });
  const typedKey = getVisitorKey({
    name,
    phone: parsePhone(phone, getLocales()[0].regionCode) ?? '',
  });
  // A form that opens filled, from "Register again", already holds that visitor's details.
  const [appliedKey, setAppliedKey] = useState(typedKey);
  const appliedSuggestion = suggestions.find(
    ({ key, currentVisit }) =>
      key === appliedKey && key === typedKey && !(currentVisit && onOpenVisit),
  );

  const offeredCount = appliedSuggestion ? 0 : suggestions.length;
  const isOffering = offeredCount > 0;
  useAnnouncement(isOffering ? t('returningVisitors.matchCount', { count: offeredCount }) : null);
  const handleAppear = useEffectEvent(() => onAppear?.());
  useEffect(() => {
    if (isOffering) handleAppear();
  }, [isOffering]);

  function applySuggestion({ key, lastVisit }: Suggestion): void {
    const { note, hostUserId } = form.getValues();
    const input = { ...getNewVisitInput(workspace, lastVisit), note };
    // A host's form has no host field, so its value must not change unseen.
    if (!isDeskRole(workspace.actor.role)) input.hostUserId = hostUserId;
    form.reset(input, { keepDefaultValues: true });
    setAppliedKey(key);
    Keyboard.dismiss();
    onApply?.();
  }

  function getAction(suggestion: Suggestion, labelGroup: 'actions' | 'shortActions') {
    if (suggestion === appliedSuggestion) return null;
    const { currentVisit } = suggestion;
    const createAction = (
      actionName: 'use' | 'checkIn' | 'open',
      onPress: () => void,
    ): ButtonProps => ({
      label: t(`returningVisitors.${labelGroup}.${actionName}`),
      accessibilityLabel: t('returningVisitors.actionFor', {
        action: t(`returningVisitors.actions.${actionName}`),
        name: getShownVisit(suggestion).name,
      }),
      onPress,
    });
    if (!currentVisit || !onOpenVisit)
      return createAction('use', () => applySuggestion(suggestion));
    return createAction(currentVisit.status === 'expected' ? 'checkIn' : 'open', () =>
      onOpenVisit(currentVisit),
    );
  }

  const shownSuggestions = appliedSuggestion ? [appliedSuggestion] : suggestions;
  const [firstSuggestion] = shownSuggestions;
  if (!firstSuggestion) return null;
  if (!isInForm && shownSuggestions.length === 1)
    return (
      <SuggestionCard suggestion={firstSuggestion} action={getAction(firstSuggestion, 'actions')} />
    );

  const Container = isInForm ? Stack : Card;
  return (
    <Container gap="sm" role="group" aria-label={t('returningVisitors.title')}>
      {shownSuggestions.map((suggestion) => (
        <SuggestionRow
          key={suggestion.key}
          suggestion={suggestion}
          action={getAction(suggestion, 'shortActions')}
        >
          {appliedSuggestion && <AppliedDetails form={form} />}
        </SuggestionRow>
      ))}
    </Container>
  );
}
