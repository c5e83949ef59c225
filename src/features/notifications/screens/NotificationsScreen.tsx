import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import EmptyState from '../../../shared/components/EmptyState';
import FormScrollView from '../../../shared/components/FormScrollView';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import { formatMoment } from '../../../shared/i18n/formatting';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import { useListLocalNotificationsQuery } from '../services/notificationsApi';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const query = useListLocalNotificationsQuery();
  return (
    <Screen title={t('notifications.title')} isNarrow>
      <AsyncContent query={query}>
        {(notifications) => (
          <FormScrollView>
            {notifications.length === 0 && (
              <EmptyState
                icon="notifications"
                title={t('notifications.empty.title')}
                message={t('notifications.empty.message')}
              />
            )}
            <ListSection>
              {notifications.map(({ id, title, content, visitId }) => (
                <ListRow
                  key={id}
                  title={title}
                  subtitle={formatMoment(content.occurredAt, timezone, now)}
                  leading={<IconTile icon="notifications" />}
                  onPress={
                    visitId ? () => navigation.navigate('VisitDetail', { visitId }) : undefined
                  }
                />
              ))}
            </ListSection>
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
