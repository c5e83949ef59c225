import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { getFoldedWords } from '../api/generated/searchRules';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useLayout } from '../hooks/useLayout';
import { createStyles, useTheme } from '../theme/ThemeContext';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import { useInputStyles } from './inputStyles';
import Stack from './Stack';

export interface SelectOption {
  value: string;
  label: string;
  description?: string;
}

interface SelectFieldProps {
  label: string;
  options: SelectOption[];
  value: string;
  onChange(value: string): void;
  error?: string;
  isDisabled?: boolean;
  testID?: string;
}

/** A searchable picker. */
export default function SelectField({
  label,
  options,
  value,
  onChange,
  error,
  isDisabled,
  testID,
}: SelectFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const isRightToLeft = useIsRightToLeft();
  const frameRef = useRef<View>(null);
  const [anchor, setAnchor] = useState({ isInLowerHalf: false, marginStart: 0 });
  const selectedLabel = options.find((option) => option.value === value)?.label;

  // Folded once per option list, so that typing stays fast with thousands of hosts.
  const searchableOptions = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        searchKey: getFoldedWords(`${option.label} ${option.description ?? ''}`).join(' '),
      })),
    [options],
  );

  // On a tablet the list opens at the field, towards the side that has room.
  function measureAnchor() {
    frameRef.current?.measureInWindow((x, y, width) =>
      setAnchor({
        isInLowerHalf: y > windowSize.height / 2,
        marginStart: isRightToLeft ? windowSize.width - x - width : x,
      }),
    );
  }

  function renderOption(option: SelectOption, isSelected?: boolean) {
    return (
      <Stack isRow gap="sm" style={styles.option}>
        <Stack isFlexible>
          <AppText variant="bodyMedium">{option.label}</AppText>
          {option.description && (
            <AppText variant="caption" color="textSecondary">
              {option.description}
            </AppText>
          )}
        </Stack>
        {isSelected && <Icon name="check" color="primary" />}
      </Stack>
    );
  }

  return (
    <Field label={label} error={error}>
      <View ref={frameRef} collapsable={false}>
        <Dropdown
          testID={testID}
          accessibilityLabel={`${label}: ${selectedLabel ?? t('common.choose')}`}
          onFocus={measureAnchor}
          dropdownPosition={anchor.isInLowerHalf && !isCompact ? 'top' : 'bottom'}
          inverted={false}
          itemAccessibilityLabelField="label"
          data={searchableOptions}
          searchField="searchKey"
          disable={isDisabled}
          value={value}
          labelField="label"
          valueField="value"
          onChange={(option: SelectOption) => onChange(option.value)}
          search
          searchQuery={(keyword, searchKey) =>
            getFoldedWords(keyword).every((word) => searchKey.includes(word))
          }
          searchPlaceholder={t('common.search')}
          searchPlaceholderTextColor={colors.textSecondary}
          placeholder={t('common.choose')}
          mode={isCompact ? 'modal' : 'auto'}
          backgroundColor={isCompact ? colors.scrim : undefined}
          autoScroll={false}
          activeColor={colors.primaryContainer}
          renderItem={renderOption}
          renderRightIcon={() => <Icon name="expand" />}
          selectedTextProps={{ numberOfLines: 1 }}
          style={[
            inputStyles.frame,
            error !== undefined && inputStyles.invalid,
            isDisabled && styles.disabled,
          ]}
          selectedTextStyle={inputStyles.text}
          placeholderStyle={[inputStyles.text, styles.placeholder]}
          inputSearchStyle={[inputStyles.text, styles.search]}
          containerStyle={[styles.list, !isCompact && { left: 0, marginStart: anchor.marginStart }]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  placeholder: { color: colors.textSecondary },
  list: {
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  search: {
    height: sizes.touchTarget,
    borderWidth: 0,
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceMuted,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  option: { minHeight: sizes.control, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
