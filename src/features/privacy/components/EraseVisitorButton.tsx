import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOpenStatus } from '../../../shared/api/generated/visitRules';
import Button from '../../../shared/components/Button';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useWorkspace } from '../../../store/workspace';

/** Shown to admins, for a finished visit that still names its visitor. */
export default function EraseVisitorButton({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actor } = useWorkspace();
  if (actor.role !== 'admin' || isOpenStatus(visit.status) || visit.anonymizedAt) return null;
  return (
    <Button
      variant="danger"
      icon="delete"
      label={t('privacy.erasure.title')}
      onPress={() => navigation.navigate('EraseVisitor', { visitId: visit.id })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
