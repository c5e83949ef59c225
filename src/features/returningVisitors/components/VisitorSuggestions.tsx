import { getLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import Card from '../../../shared/components/Card';
import Stack from '../../../shared/components/Stack';
import { parsePhone } from '../../../shared/utils/phone';
import { useWorkspace } from '../../../store/workspace';
import type { VisitForm } from '../../registration/hooks/useVisitForm';
import { getNewVisitInput } from '../../registration/services/getNewVisitInput';
import { useSuggestions } from '../hooks/useSuggestions';
import { getVisitorKey, type Suggestion } from '../services/buildSuggestions';
import SuggestionCard from './SuggestionCard';

interface VisitorSuggestionsProps {
  form: VisitForm;
  /** Shown between the form's fields, not in a column of its own. */
  isInForm?: boolean;
  /** Called when the first suggestion appears. */
  onAppear?(): void;
  /** With it, a visitor's current visit is offered instead of their details. */
  onOpenVisit?(visit: Visit): void;
}

/** The known visitors who match the name and phone typed so far. */
export default function VisitorSuggestions({
  form,
  isInForm = false,
  onAppear,
  onOpenVisit,
}: VisitorSuggestionsProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isDesk = isDeskRole(workspace.actor.role);
  const [name, phone] = useWatch({ control: form.control, name: ['name', 'phone'] });
  const suggestions = useSuggestions({ name, phone });
  const [appliedKey, setAppliedKey] = useState<string>();

  const hasSuggestions = suggestions.length > 0;
  const handleAppear = useEffectEvent(() => onAppear?.());
  useEffect(() => {
    if (hasSuggestions) handleAppear();
  }, [hasSuggestions]);

  function applySuggestion({ key, lastVisit }: Suggestion): void {
    const { note, hostUserId } = form.getValues();
    const input = getNewVisitInput(workspace, lastVisit);
    // A host's form has no host field, so its value must not change unseen.
    form.reset({ ...input, note, ...(!isDesk && { hostUserId }) }, { keepDefaultValues: true });
    setAppliedKey(key);
    Keyboard.dismiss();
  }

  function getAction(suggestion: Suggestion) {
    const { currentVisit } = suggestion;
    const actionName =
      !currentVisit || !onOpenVisit
        ? 'use'
        : currentVisit.status === 'expected'
          ? 'checkIn'
          : 'open';
    return {
      label: t(`returningVisitors.actions.${actionName}`),
      shortLabel: t(`returningVisitors.shortActions.${actionName}`),
      onPress: () =>
        currentVisit && onOpenVisit ? onOpenVisit(currentVisit) : applySuggestion(suggestion),
    };
  }

  const typedKey = getVisitorKey({
    name,
    phone: parsePhone(phone, getLocales()[0].regionCode) ?? '',
  });
  const appliedSuggestion = suggestions.find(({ key }) => key === appliedKey && key === typedKey);
  if (!hasSuggestions) return null;

  const shownSuggestions = appliedSuggestion ? [appliedSuggestion] : suggestions;
  // In a column of their own, several suggestions fit only as rows of one card.
  const isRowCard = !isInForm && shownSuggestions.length > 1;
  const Container = isRowCard ? Card : Stack;
  return (
    <Container gap="sm" role="group" aria-label={t('returningVisitors.title')}>
      {shownSuggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.key}
          suggestion={suggestion}
          action={appliedSuggestion ? null : getAction(suggestion)}
          isDense={isInForm || isRowCard}
        />
      ))}
    </Container>
  );
}
