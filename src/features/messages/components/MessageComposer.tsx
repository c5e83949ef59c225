import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  findTextViolation,
  normalizeText,
  TEXT_RULES,
} from '../../../shared/api/generated/textRules';
import type { Visit } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FailureBanner from '../../../shared/components/FailureBanner';
import { useInputStyles } from '../../../shared/components/inputStyles';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { createStyles, useTheme } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import { useSendMessage } from '../hooks/useSendMessage';

/** For a parent that keeps the draft while the composer is unmounted. */
export interface DraftProps {
  initialDraft?: string;
  onDraftChange?(draft: string): void;
}

interface MessageComposerProps extends DraftProps {
  visit: Visit;
  onFocusChange(isFocused: boolean): void;
}

const { maxLength } = TEXT_RULES.message;
const COUNTER_MIN_LENGTH = maxLength - 100;
const INPUT_MAX_HEIGHT = 120;

export default function MessageComposer({
  visit,
  onFocusChange,
  initialDraft = '',
  onDraftChange,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { actor, namesById } = useWorkspace();
  const sendMessage = useSendMessage(visit.id);
  const [draft, setDraft] = useState(initialDraft);
  const [isFocused, setIsFocused] = useState(false);
  const body = normalizeText(draft);
  const length = Array.from(body).length;
  const violation = findTextViolation(body, TEXT_RULES.message);
  const error =
    violation && body !== ''
      ? t(`common.validation.${violation}`, { ...TEXT_RULES.message })
      : undefined;
  const hasError = error !== undefined;
  useAnnouncement(error);
  const send = useAsyncAction(async () => {
    // Cleared first, so that text that is typed while the message is being queued stays.
    changeDraft('');
    try {
      await sendMessage(body);
    } catch (sendError) {
      changeDraft(draft);
      throw sendError;
    }
  });

  function changeDraft(nextDraft: string) {
    setDraft(nextDraft);
    onDraftChange?.(nextDraft);
  }

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  function getPlaceholder(): string {
    if (visit.hostUserId === actor.userId) return t('messages.toDesk');
    const hostName = namesById[visit.hostUserId ?? ''];
    return hostName ? t('messages.toHost', { name: hostName }) : t('messages.toAnyone');
  }

  return (
    <Stack gap="xs">
      <FailureBanner failure={send.failure} />
      <Stack
        isRow
        style={[styles.frame, isFocused && inputStyles.focused, hasError && inputStyles.invalid]}
      >
        <TextInput
          aria-label={getPlaceholder()}
          placeholder={getPlaceholder()}
          placeholderTextColor={colors.textSecondary}
          multiline
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={changeDraft}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[inputStyles.text, inputStyles.input, styles.input]}
          testID="messages.input"
        />
        <Button
          variant="text"
          icon="send"
          isIconOnly
          label={t('messages.send')}
          isDisabled={violation !== null}
          onPress={send.run}
        />
      </Stack>
      {(hasError || length >= COUNTER_MIN_LENGTH) && (
        <Stack isRow gap="sm" style={styles.hints}>
          <AppText variant="caption" color="danger" role="alert" style={styles.error}>
            {error}
          </AppText>
          <AppText variant="caption" color={hasError ? 'danger' : 'textSecondary'}>
            {t('messages.length', { length, maxLength })}
          </AppText>
        </Stack>
      )}
      <DiscardGuard hasChanges={body !== ''} />
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'flex-end',
    paddingStart: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  input: { maxHeight: INPUT_MAX_HEIGHT, alignSelf: 'center' },
  hints: { paddingHorizontal: spacing.lg },
  error: { flex: 1 },
}));
