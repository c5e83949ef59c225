import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from './Dialog';

/** Asks before its screen is left while `hasChanges` is true. */
export default function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      cancelLabel={t('common.discard.keep')}
      confirm={{
        label: t('common.discard.confirm'),
        variant: 'danger',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
