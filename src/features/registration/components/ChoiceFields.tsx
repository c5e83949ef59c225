import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Chip from '../../../shared/components/Chip';
import Field from '../../../shared/components/Field';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { groupBy } from '../../../shared/utils/collections';
import { useWorkspace } from '../../../store/workspace';
import type { VisitForm } from '../hooks/useVisitForm';

/** Visitor type and purpose, one tap each. An archived item shows only while it is the value. */
export default function ChoiceFields({ form: { control } }: { form: VisitForm }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { types, purposes } = useWorkspace();
  const type = useController({ control, name: 'typeId' });
  const purpose = useController({ control, name: 'purposeId' });
  const shownTypes = types.filter(({ id, archived }) => !archived || id === type.field.value);
  const shownPurposes = purposes.filter(
    ({ id, archived }) => !archived || id === purpose.field.value,
  );

  return (
    <>
      <Field label={t('visits.fields.typeId')} error={type.fieldState.error?.message}>
        <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('visits.fields.typeId')}>
          {shownTypes.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === type.field.value}
              onPress={() => type.field.onChange(id)}
            />
          ))}
        </Stack>
      </Field>
      <Field label={t('visits.fields.purposeId')} error={purpose.fieldState.error?.message}>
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
                    isSelected={id === purpose.field.value}
                    onPress={() => purpose.field.onChange(id)}
                  />
                ))}
              </Stack>
            </Stack>
          ))}
        </Stack>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  categoryRow: { alignItems: 'flex-start' },
  category: { width: 72, paddingTop: spacing.md },
});
