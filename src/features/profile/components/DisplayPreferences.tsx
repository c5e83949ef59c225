import { useTranslation } from 'react-i18next';
import Card from '../../../shared/components/Card';
import ChoiceField from '../../../shared/components/ChoiceField';
import FailureBanner from '../../../shared/components/FailureBanner';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Preferences } from '../../../store/preferencesSlice';
import { changePreferences } from '../../../store/preferencesThunks';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'ar'] as const;

/** Appearance and language, both for this device only. */
export default function DisplayPreferences() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const save = useAsyncAction((changes: Partial<Preferences>) =>
    dispatch(changePreferences(changes)),
  );
  return (
    <Card gap="lg">
      <ChoiceField
        label={t('profile.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => save.run({ appearance })}
      />
      <ChoiceField
        label={t('profile.language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`profile.language.${value}`) }))}
        value={preferences.language}
        onChange={(language) => save.run({ language })}
      />
      <FailureBanner failure={save.failure} />
    </Card>
  );
}
