import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import AppText from '../../../shared/components/AppText';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FormScrollView from '../../../shared/components/FormScrollView';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import {
  createOptionalSchema,
  createPhoneSchema,
  createTextSchema,
} from '../../../shared/utils/fieldSchemas';
import { formatPhone } from '../../../shared/utils/phone';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useWorkspace } from '../../../store/workspace';
import ModalScreen from '../../shell/components/ModalScreen';
import DeleteEntryDialog from '../components/DeleteEntryDialog';
import { useSaveWatchlistEntryMutation, type WatchlistEntry } from '../services/watchlistApi';

function createEntrySchema() {
  return z.object({
    name: createTextSchema(TEXT_RULES.personName),
    phone: createOptionalSchema(createPhoneSchema()),
    reason: createTextSchema(TEXT_RULES.reason),
  });
}

export default function WatchlistEntryScreen({
  route,
}: StaticScreenProps<{ entry?: WatchlistEntry }>) {
  const { t } = useTranslation();
  const { entry } = route.params;
  const { isReadOnly } = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const [saveEntry] = useSaveWatchlistEntryMutation();
  const { isClosing, closeScreen } = useCloseScreen();
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(createEntrySchema()),
    mode: 'onTouched',
    defaultValues: {
      name: entry?.name ?? '',
      phone: entry?.phone ? formatPhone(entry.phone) : '',
      reason: entry?.reason ?? '',
    },
  });
  const save = useAsyncAction(() =>
    handleSubmit(async (fields) => {
      await saveEntry({ id: entry?.id, ...fields }).unwrap();
      closeScreen();
    })(),
  );

  // Autofill would offer the admin's own contact details.
  const contactProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <ModalScreen
      title={t(entry ? 'watchlist.form.editTitle' : 'watchlist.form.newTitle')}
      isNarrow
      failure={save.failure}
      actions={[
        {
          label: t('common.save'),
          icon: 'check',
          isDisabled: isReadOnly,
          isLoading: save.isRunning,
          onPress: save.run,
        },
      ]}
    >
      <FormScrollView>
        {isReadOnly && (
          <Banner tone="warning" icon="locked" message={t('watchlist.form.readOnly')} />
        )}
        {isOffline && !save.failure && (
          <Banner tone="warning" icon="offline" message={t('watchlist.form.offline')} />
        )}
        <Card gap="lg">
          <TextField
            {...contactProps}
            name="name"
            label={t('visits.fields.name')}
            autoCapitalize="words"
            autoFocus={!entry}
            onSubmitEditing={() => setFocus('phone')}
          />
          <TextField
            {...contactProps}
            name="phone"
            label={t('common.optional', { label: t('visits.fields.phone') })}
            inputMode="tel"
            onSubmitEditing={() => setFocus('reason')}
          />
          <TextField
            control={control}
            name="reason"
            label={t('watchlist.form.reason')}
            placeholder={t('watchlist.form.reasonPlaceholder')}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
          />
          <AppText variant="caption" color="textSecondary">
            {t('watchlist.form.hint')}
          </AppText>
        </Card>
        {entry && (
          <Button
            variant="danger"
            icon="delete"
            label={t('watchlist.remove.action')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </FormScrollView>
      {entry && isDeleting && (
        <DeleteEntryDialog
          entry={entry}
          onDelete={closeScreen}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty && !isClosing} />
    </ModalScreen>
  );
}
