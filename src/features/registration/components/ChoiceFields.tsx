import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Banner from '../../../shared/components/Banner';
import Chip from '../../../shared/components/Chip';
import ChoiceField from '../../../shared/components/ChoiceField';
import Field from '../../../shared/components/Field';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { groupBy } from '../../../shared/utils/collections';
import { useWorkspace } from '../../../store/workspace';
import { useChoiceField } from '../hooks/useChoiceField';
import type { VisitForm } from '../hooks/useVisitForm';

/** Visitor type and purpose, one tap each. An archived item shows only while it is the value. */
export default function ChoiceFields({ form }: { form: VisitForm }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { types, purposes } = useWorkspace();
  const { registerView: registerTypeView, ...type } = useChoiceField(form, 'typeId');
  const { registerView: registerPurposeView, ...purpose } = useChoiceField(form, 'purposeId');
  const shownTypes = types.filter(({ id, archived }) => !archived || id === type.value);
  const shownPurposes = purposes.filter(({ id, archived }) => !archived || id === purpose.value);

  return (
    <>
      {(shownTypes.length === 0 || shownPurposes.length === 0) && (
        <Banner tone="warning" icon="tags" message={t('registration.noChoices')} />
      )}
      <View ref={registerTypeView}>
        <ChoiceField
          {...type}
          label={t('visits.fields.typeId')}
          options={shownTypes.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </View>
      <View ref={registerPurposeView}>
        <Field label={t('visits.fields.purposeId')} error={purpose.error}>
          <Stack gap="sm" role="radiogroup" aria-label={t('visits.fields.purposeId')}>
            {[...groupBy(shownPurposes, ({ category }) => category)].map(([category, items]) => (
              <Stack
                key={category}
                isRow={!isCompact}
                gap="xs"
                style={!isCompact && styles.categoryRow}
              >
                <AppText
                  variant="caption"
                  color="textSecondary"
                  style={!isCompact && styles.category}
                >
                  {category}
                </AppText>
                <Stack isRow isWrapping isFlexible={!isCompact} gap="sm">
                  {items.map(({ id, name }) => (
                    <Chip
                      key={id}
                      label={name}
                      isSelected={id === purpose.value}
                      onPress={() => purpose.onChange(id)}
                    />
                  ))}
                </Stack>
              </Stack>
            ))}
          </Stack>
        </Field>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  categoryRow: { alignItems: 'flex-start' },
  category: { width: '17%', paddingTop: spacing.md },
});
