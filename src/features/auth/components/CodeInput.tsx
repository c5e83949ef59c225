import { parseDigits } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import { useInputStyles } from '../../../shared/components/inputStyles';
import Stack from '../../../shared/components/Stack';
import { directions, sizes } from '../../../shared/theme/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid?: boolean;
  onChange(code: string): void;
}

/** One transparent input over six boxes, so that paste and autofill work. */
export default function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <View>
      <Stack isRow gap="sm" aria-hidden style={directions.ltr}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.frame,
              styles.box,
              index === code.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <AppText variant="heading">{code[index]}</AppText>
          </View>
        ))}
      </Stack>
      {/* An Arabic keypad types Arabic-Indic digits, which parseDigits converts. */}
      <TextInput
        aria-label={t('auth.code.label')}
        aria-invalid={isInvalid}
        value={code}
        onChangeText={(text) => onChange(parseDigits(text).slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.mainAction,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
