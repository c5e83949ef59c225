import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../shared/components/ChoiceField';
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
    <ChoiceField
      label={t('profile.appearance.title')}
      options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
      value={selectedAppearance}
      onChange={save.run}
      error={save.failure ? t('errors.LOCAL_STORAGE_FAILED') : undefined}
    />
  );
}
