import { useTranslation } from 'react-i18next';
import Chip from '../../../shared/components/Chip';
import Field from '../../../shared/components/Field';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Preferences } from '../../../store/preferencesSlice';
import { changePreferences } from '../../../store/preferencesThunks';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export default function AppearanceField() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(({ preferences }) => preferences.appearance);
  const save = useAsyncAction((appearance: Preferences['appearance']) =>
    dispatch(changePreferences({ appearance })),
  );
  return (
    <Field
      label={t('profile.appearance.title')}
      error={save.failure ? t('errors.LOCAL_STORAGE_FAILED') : undefined}
    >
      <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('profile.appearance.title')}>
        {APPEARANCES.map((appearance) => (
          <Chip
            key={appearance}
            label={t(`profile.appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => save.run(appearance)}
          />
        ))}
      </Stack>
    </Field>
  );
}
