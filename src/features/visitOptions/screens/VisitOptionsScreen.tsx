import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import ArchivedSection from '../../../shared/components/ArchivedSection';
import Chip from '../../../shared/components/Chip';
import FailureBanner from '../../../shared/components/FailureBanner';
import FormScrollView from '../../../shared/components/FormScrollView';
import ListSection from '../../../shared/components/ListSection';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { groupBy } from '../../../shared/utils/collections';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import OptionDialog from '../components/OptionDialog';
import OptionRow from '../components/OptionRow';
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
  // Visitor types have no category, so they form one group.
  const optionsByCategory = groupBy(
    options.filter(({ archived }) => !archived),
    ({ category }) => category,
  );

  const swap = useAsyncAction(async (option: VisitOption, neighbor: VisitOption) => {
    const swappedIds = { [option.id]: neighbor.id, [neighbor.id]: option.id };
    await reorderOptions({
      collection,
      ids: options.map(({ id }) => swappedIds[id] ?? id),
    }).unwrap();
    AccessibilityInfo.announceForAccessibility(
      t('visitOptions.swapped', { name: option.name, neighborName: neighbor.name }),
    );
  });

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
              <OptionRow
                key={option.id}
                option={option}
                previous={group[index - 1]}
                next={group[index + 1]}
                onSwap={(neighbor) => swap.run(option, neighbor)}
                onEdit={() => setDialog({ option })}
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
