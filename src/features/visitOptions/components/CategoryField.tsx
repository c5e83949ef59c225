import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../../shared/components/Chip';
import Stack from '../../../shared/components/Stack';
import TextField from '../../../shared/components/TextField';

interface CategoryFieldProps {
  control: Control<{ name: string; category: string }>;
  /** The categories in use, each offered as a chip. */
  categories: string[];
  onSubmit(): void;
}

export default function CategoryField({ control, categories, onSubmit }: CategoryFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="category"
        label={t('visitOptions.category')}
        placeholder={t('visitOptions.categoryPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('visitOptions.categories')}>
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
