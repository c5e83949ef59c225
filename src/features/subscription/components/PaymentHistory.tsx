import { useTranslation } from 'react-i18next';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Tag from '../../../shared/components/Tag';
import type { Payment } from '../../../shared/platform/billing';
import { formatInstant } from '../../../shared/utils/time';
import { useWorkspace } from '../../../store/workspace';
import { formatMoney } from '../services/formatMoney';

const STATUS_APPEARANCE = {
  succeeded: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'error' },
  refunded: { tone: 'neutral', icon: 'undo' },
} as const;

export default function PaymentHistory({ payments }: { payments: Payment[] }) {
  const { t, i18n } = useTranslation();
  const { timezone } = useWorkspace().organization;
  return (
    <ListSection title={t('subscription.payments.title')}>
      {payments.length === 0 && (
        <ListRow
          title={t('subscription.payments.emptyTitle')}
          subtitle={t('subscription.payments.emptyMessage')}
          leading={<IconTile icon="subscription" tone="neutral" />}
        />
      )}
      {payments.map(({ id, amount, currency, status, paidAt }) => (
        <ListRow
          key={id}
          title={formatMoney(amount, currency, i18n.language)}
          subtitle={formatInstant(paidAt, timezone, 'fullDate')}
          tag={
            <Tag
              {...STATUS_APPEARANCE[status]}
              label={t(`subscription.payments.statuses.${status}`)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
