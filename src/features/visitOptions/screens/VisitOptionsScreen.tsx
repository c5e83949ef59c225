import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ArchivedSection from '../../../shared/components/ArchivedSection';
import Button from '../../../shared/components/Button';
import Chip from '../../../shared/components/Chip';
import FailureBanner from '../../../shared/components/FailureBanner';
import FormScrollView from '../../../shared/components/FormScrollView';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { groupBy } from '../../../shared/utils/collections';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import OptionDialog from '../components/OptionDialog';
import {
  useReorderOptionsMutation,
  useSaveOptionMutation,
  type OptionCollection,
  type VisitOption,
} from '../services/visitOptionsApi';

const COLLECTIONS: OptionCollection[] = ['types', 'purposes'];

export default function VisitOptionsScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { isReadOnly } = workspace;
  const [saveOption] = useSaveOptionMutation();
  const [reorderOptions] = useReorderOptionsMutation();
  const [collection, setCollection] = useState<OptionCollection>('types');
  const [dialog, setDialog] = useState<{ option?: VisitOption } | null>(null);
  const options: VisitOption[] = workspace[collection];
  const optionsByCategory = groupBy(
    options.filter(({ archived }) => !archived),
    ({ category }) => category,
  );

  const swap = useAsyncAction((first: VisitOption, second: VisitOption) => {
    const ids = options.map(({ id }) =>
      id === first.id ? second.id : id === second.id ? first.id : id,
    );
    return reorderOptions({ collection, ids }).unwrap();
  });

  function renderMoveButton(
    option: VisitOption,
    neighbor: VisitOption | undefined,
    direction: 'moveUp' | 'moveDown',
  ) {
    return (
      <Button
        variant="text"
        size="small"
        icon={direction}
        isIconOnly
        label={t(`visitOptions.${direction}`, { name: option.name })}
        isDisabled={isReadOnly || !neighbor}
        onPress={() => neighbor && swap.run(option, neighbor)}
      />
    );
  }

  return (
    <Screen
      title={t('visitOptions.title')}
      actions={[
        {
          label: t(`visitOptions.${collection}.new`),
          icon: 'add',
          isDisabled: isReadOnly,
          onPress: () => setDialog({}),
        },
      ]}
      isNarrow
    >
      <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('visitOptions.title')}>
        {COLLECTIONS.map((name) => (
          <Chip
            key={name}
            label={t(`visitOptions.${name}.title`)}
            isSelected={name === collection}
            onPress={() => setCollection(name)}
          />
        ))}
      </Stack>
      <FailureBanner failure={swap.failure} />
      <FormScrollView>
        {[...optionsByCategory].map(([category, group]) => (
          <ListSection
            key={category ?? collection}
            title={category ?? t('visitOptions.types.hint')}
          >
            {group.map((option, index) => (
              <ListRow
                key={option.id}
                title={option.name}
                trailing={
                  <Stack isRow>
                    {renderMoveButton(option, group[index - 1], 'moveUp')}
                    {renderMoveButton(option, group[index + 1], 'moveDown')}
                    <Button
                      variant="secondary"
                      size="small"
                      icon="edit"
                      isIconOnly
                      label={`${t('common.edit')}: ${option.name}`}
                      isDisabled={isReadOnly}
                      onPress={() => setDialog({ option })}
                    />
                  </Stack>
                }
              />
            ))}
          </ListSection>
        ))}
        <ArchivedSection
          items={options}
          isDisabled={isReadOnly}
          onRestore={(id) => saveOption({ collection, id, archived: false }).unwrap()}
        />
      </FormScrollView>
      {dialog && (
        <OptionDialog
          collection={collection}
          option={dialog.option}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
