import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import Button from '../../../shared/components/Button';
import Chip from '../../../shared/components/Chip';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useWorkspace } from '../../../store/workspace';
import {
  useSaveOptionMutation,
  type OptionCollection,
  type VisitOption,
} from '../services/visitOptionsApi';

interface OptionDialogProps {
  collection: OptionCollection;
  /** Absent for a new option. */
  option?: VisitOption;
  onClose(): void;
}

const nameSchema = createTextSchema(TEXT_RULES.referenceName);

export default function OptionDialog({ collection, option, onClose }: OptionDialogProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [saveOption] = useSaveOptionMutation();
  const hasCategory = collection === 'purposes';
  const categories = [...new Set(workspace.purposes.map(({ category }) => category))];
  // Registration requires a type and a purpose, so the last of each stays.
  const isArchivable = workspace[collection].filter(({ archived }) => !archived).length > 1;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(
      z.object({ name: nameSchema, category: hasCategory ? nameSchema : z.string() }),
    ),
    defaultValues: { name: option?.name ?? '', category: option?.category ?? '' },
  });
  const save = useAsyncAction(async (changes: Partial<VisitOption>) => {
    await saveOption({ collection, id: option?.id, ...changes }).unwrap();
    onClose();
  });

  function submitForm() {
    void handleSubmit(({ name, category }) => {
      const existingCategory = categories.find(
        (candidate) => candidate.toLowerCase() === category.toLowerCase(),
      );
      return save.run(hasCategory ? { name, category: existingCategory ?? category } : { name });
    })();
  }

  return (
    <Dialog
      title={t(`visitOptions.${collection}.${option ? 'edit' : 'new'}`)}
      confirm={{
        label: t(option ? 'common.save' : 'common.create'),
        isLoading: save.isRunning,
        onPress: submitForm,
      }}
      failure={save.failure}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('visitOptions.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {hasCategory && (
        <Stack gap="sm">
          <TextField
            control={control}
            name="category"
            label={t('visitOptions.category')}
            placeholder={t('visitOptions.categoryPlaceholder')}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          <Stack isRow isWrapping gap="sm">
            {categories.map((category) => (
              <Chip
                key={category}
                label={category}
                onPress={() => setValue('category', category, { shouldValidate: true })}
              />
            ))}
          </Stack>
        </Stack>
      )}
      {option && isArchivable && (
        <Button
          variant="secondary"
          icon="archive"
          label={t('common.archive')}
          isDisabled={save.isRunning}
          onPress={() => save.run({ archived: true })}
        />
      )}
    </Dialog>
  );
}
