import { useWatch } from 'react-hook-form';
import AppText from '../../../shared/components/AppText';
import { joinParts } from '../../../shared/i18n/formatting';
import { useWorkspace } from '../../../store/workspace';
import type { VisitForm } from '../../registration/hooks/useVisitForm';

/** The purpose, host and department that a suggestion filled in, whose fields are out of view. */
export default function AppliedDetails({ form: { control } }: { form: VisitForm }) {
  const { namesById } = useWorkspace();
  const ids = useWatch({ control, name: ['purposeId', 'hostUserId', 'departmentId'] });
  return <AppText variant="caption">{joinParts(...ids.map((id) => namesById[id]))}</AppText>;
}
