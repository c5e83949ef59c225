import { useTranslation } from 'react-i18next';
import type { Failure } from '../../../shared/api/failures';
import Banner from '../../../shared/components/Banner';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import EmptyState from '../../../shared/components/EmptyState';
import FailureBanner from '../../../shared/components/FailureBanner';
import FormScrollView from '../../../shared/components/FormScrollView';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/platform/services';
import { describeFileFailure, IMPORT_LIMITS } from '../services/memberImportApi';

interface ChooseFileStepProps {
  action: ButtonProps;
  /** Why the chosen file was refused. */
  failure: Failure | null;
}

const TEMPLATE_FILE_NAME = 'gatebook-members.csv';
// The byte order mark makes Excel save the file as UTF-8 again.
const TEMPLATE = '\uFEFFName,Email,Role,Department\r\n';

const COLUMNS = [
  { name: 'email', icon: 'email' },
  { name: 'name', icon: 'profile' },
  { name: 'role', icon: 'users' },
  { name: 'department', icon: 'department' },
] as const;

export default function ChooseFileStep({ action, failure }: ChooseFileStepProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const failureText = failure ? describeFileFailure(failure) : undefined;
  useAnnouncement(failureText);
  const shareTemplate = useAsyncAction(() => {
    const file = documents.createCsvFile(TEMPLATE_FILE_NAME);
    file.write(TEMPLATE);
    return file.share();
  });

  return (
    <FormScrollView>
      {failureText && <Banner tone="danger" icon="error" message={failureText} />}
      <Card isFlush>
        <EmptyState
          icon="upload"
          title={t('memberImport.choose.title')}
          message={t('memberImport.choose.message', IMPORT_LIMITS)}
          action={action}
        />
      </Card>
      <ListSection title={t('memberImport.columns.title')}>
        {COLUMNS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={t(`memberImport.columns.${name}.title`)}
            subtitle={t(`memberImport.columns.${name}.hint`)}
          />
        ))}
      </ListSection>
      <FailureBanner failure={shareTemplate.failure} />
      <Button
        variant="secondary"
        icon="download"
        label={t('memberImport.template')}
        onPress={shareTemplate.run}
      />
    </FormScrollView>
  );
}
