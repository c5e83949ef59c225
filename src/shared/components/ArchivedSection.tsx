import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import Button from './Button';
import FailureBanner from './FailureBanner';
import ListRow from './ListRow';
import ListSection from './ListSection';

interface ArchivedSectionProps {
  items: { id: string; name: string; archived: boolean }[];
  isDisabled: boolean;
  onRestore(id: string): Promise<unknown>;
}

/** Lists the archived ones of `items`, each with a button that restores it. */
export default function ArchivedSection({ items, isDisabled, onRestore }: ArchivedSectionProps) {
  const { t } = useTranslation();
  const restore = useAsyncAction(onRestore);
  return (
    <>
      <FailureBanner failure={restore.failure} />
      <ListSection title={t('common.archived')}>
        {items
          .filter(({ archived }) => archived)
          .map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t('common.archivedHint')}
              trailing={
                <Button
                  variant="secondary"
                  size="small"
                  label={t('common.restore')}
                  accessibilityLabel={t('common.restoreItem', { name })}
                  isDisabled={isDisabled || restore.isRunning}
                  onPress={() => restore.run(id)}
                />
              }
            />
          ))}
      </ListSection>
    </>
  );
}
