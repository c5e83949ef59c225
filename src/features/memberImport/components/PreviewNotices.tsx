import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import type { ImportResult } from '../services/memberImportApi';

const MAX_LISTED_NAME_COUNT = 20;

function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  return [...listedNames, ...(names.length > listedNames.length ? ['…'] : [])].join(' · ');
}

export default function PreviewNotices({ preview }: { preview: ImportResult }) {
  const { t } = useTranslation();
  const notices = [
    { key: 'uncertainNames', tone: 'warning', icon: 'warning' },
    { key: 'newDepartmentNames', tone: 'primary', icon: 'department' },
    { key: 'ignoredColumns', tone: 'neutral', icon: 'info' },
  ] as const;
  return notices
    .filter(({ key }) => preview[key].length > 0)
    .map(({ key, tone, icon }) => (
      <Banner
        key={key}
        tone={tone}
        icon={icon}
        message={t(`memberImport.notices.${key}`, {
          count: preview[key].length,
          names: formatNames(preview[key]),
        })}
      />
    ));
}
