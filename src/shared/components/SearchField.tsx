import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../api/generated/searchRules';
import { useTheme } from '../theme/ThemeContext';
import Button from './Button';
import Icon from './Icon';
import { useInputStyles } from './inputStyles';
import Stack from './Stack';

interface SearchFieldProps {
  placeholder: string;
  /** Must keep its identity between renders, as a state setter does. */
  onSearch(query: string): void;
  /** The query that is already applied, for a field that remounts when the layout changes. */
  initialText?: string;
  isOnCard?: boolean;
}

const DEBOUNCE_MS = 150;

export default function SearchField({
  placeholder,
  onSearch,
  initialText = '',
  isOnCard,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => () => debouncedSearch.cancel(), [debouncedSearch]);

  function changeText(nextText: string) {
    setText(nextText);
    debouncedSearch(nextText.trim());
  }

  const fill = isOnCard ? colors.surfaceMuted : colors.surface;
  return (
    <Stack
      isRow
      gap="sm"
      style={[
        styles.frame,
        { backgroundColor: fill, borderColor: fill, paddingEnd: 0 },
        isFocused && styles.focused,
      ]}
    >
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={2}
        numberOfLines={1}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.text, styles.input]}
      />
      {text !== '' && (
        <Button
          variant="text"
          size="small"
          icon="close"
          isIconOnly
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </Stack>
  );
}
