import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import ArchiveButton from '../../../shared/components/ArchiveButton';
import FormDialog from '../../../shared/components/FormDialog';
import TextField from '../../../shared/components/TextField';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useWorkspace } from '../../../store/workspace';
import {
  useSaveOptionMutation,
  type OptionCollection,
  type VisitOption,
} from '../services/visitOptionsApi';
import CategoryField from './CategoryField';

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
  const activePurposes = workspace.purposes.filter(({ archived }) => !archived);
  const categories = [...new Set(activePurposes.map(({ category }) => category))];
  // Registration requires a type and a purpose, so the last of each cannot be archived.
  const isLastActive = workspace[collection].every(
    ({ id, archived }) => archived || id === option?.id,
  );

  function saveChanges(changes: Partial<VisitOption>) {
    return saveOption({ collection, id: option?.id, ...changes }).unwrap();
  }

  /** A category that differs from an existing one only in case takes the existing spelling. */
  function normalizeCategory(category: string): string {
    return categories.find((name) => name.toLowerCase() === category.toLowerCase()) ?? category;
  }

  return (
    <FormDialog
      title={t(`visitOptions.${collection}.${option ? 'edit' : 'new'}`)}
      schema={z.object({ name: nameSchema, category: hasCategory ? nameSchema : z.string() })}
      defaultValues={{ name: option?.name ?? '', category: option?.category ?? '' }}
      confirm={{ label: t(option ? 'common.save' : 'common.create') }}
      onSubmit={({ name, category }) =>
        saveChanges(hasCategory ? { name, category: normalizeCategory(category) } : { name })
      }
      onClose={onClose}
    >
      {({ control, setFocus, submit }) => (
        <>
          <TextField
            control={control}
            name="name"
            label={t('visitOptions.name')}
            autoFocus
            returnKeyType={hasCategory ? 'next' : 'done'}
            submitBehavior="submit"
            onSubmitEditing={hasCategory ? () => setFocus('category') : submit}
          />
          {hasCategory && (
            <CategoryField control={control} categories={categories} onSubmit={submit} />
          )}
          {option && (
            <ArchiveButton
              hint={isLastActive ? t(`visitOptions.${collection}.lastActiveHint`) : undefined}
              isDisabled={isLastActive}
              onArchive={() => saveChanges({ archived: true }).then(onClose)}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
