import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, TextInput, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getFoldedWords } from '../api/generated/searchRules';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useLayout } from '../hooks/useLayout';
import { createStyles, useTheme } from '../theme/ThemeContext';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import AppText, { textStyles } from './AppText';
import ChoiceDialog from './ChoiceDialog';
import Field from './Field';
import Icon from './Icon';
import { useInputStyles } from './inputStyles';
import SearchField from './SearchField';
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

const MAX_DIALOG_OPTION_COUNT = 50;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

function isMatch(query: string, searchKey: string): boolean {
  return getFoldedWords(query).every((word) => searchKey.includes(word));
}

/**
 * A searchable picker. Screen readers get a dialog instead of the dropdown, whose list is inside
 * one accessible element, where VoiceOver cannot reach an option.
 */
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
  const insets = useSafeAreaInsets();
  const isRightToLeft = useIsRightToLeft();
  const frameRef = useRef<View>(null);
  const [anchor, setAnchor] = useState({ isInLowerHalf: false, marginStart: 0 });
  const [dialogQuery, setDialogQuery] = useState<string | null>(null);
  const valueStyle = [inputStyles.text, isRightToLeft && textStyles.rightToLeft];
  // On a phone a long list fills the window, and Dropdown ignores the safe area.
  const listPosition = isCompact
    ? { marginTop: insets.top, marginBottom: insets.bottom }
    : { left: 0, marginStart: anchor.marginStart };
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
      <View
        ref={frameRef}
        collapsable={false}
        accessible
        role="combobox"
        aria-label={`${label}: ${selectedLabel ?? t('common.choose')}`}
        aria-expanded={false}
        aria-disabled={isDisabled}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => setDialogQuery(isDisabled ? null : '')}
      >
        <Dropdown
          testID={testID}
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
          searchQuery={isMatch}
          renderInputSearch={(onSearch) => (
            <TextInput
              testID="select.search"
              role="searchbox"
              aria-label={t('common.search')}
              placeholder={t('common.search')}
              placeholderTextColor={colors.textSecondary}
              autoCorrect={false}
              maxFontSizeMultiplier={2}
              onChangeText={onSearch}
              style={[inputStyles.text, styles.search]}
            />
          )}
          flatListProps={{ accessibilityLabel: label }}
          placeholder={t('common.choose')}
          mode={isCompact ? 'modal' : 'auto'}
          backgroundColor={isCompact ? colors.scrim : undefined}
          autoScroll={false}
          activeColor={colors.primaryContainer}
          renderItem={renderOption}
          // Dropdown's sides are physical, and the icon belongs at the end.
          renderLeftIcon={() => (I18nManager.isRTL ? <Icon name="expand" /> : null)}
          renderRightIcon={() => (I18nManager.isRTL ? null : <Icon name="expand" />)}
          selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: 2 }}
          style={[
            inputStyles.frame,
            error !== undefined && inputStyles.invalid,
            isDisabled && styles.disabled,
          ]}
          selectedTextStyle={valueStyle}
          placeholderStyle={[valueStyle, styles.placeholder]}
          containerStyle={[styles.list, listPosition]}
        />
      </View>
      {dialogQuery !== null && (
        <ChoiceDialog
          title={label}
          options={searchableOptions
            .filter(({ searchKey }) => isMatch(dialogQuery, searchKey))
            .slice(0, MAX_DIALOG_OPTION_COUNT)}
          value={value}
          onChange={onChange}
          onClose={() => setDialogQuery(null)}
        >
          <SearchField placeholder={t('common.search')} onSearch={setDialogQuery} isOnCard />
        </ChoiceDialog>
      )}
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
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  search: {
    minHeight: sizes.touchTarget,
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceMuted,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  option: { minHeight: sizes.control, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
