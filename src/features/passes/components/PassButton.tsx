import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../shared/components/Button';
import type { LocalVisit } from '../../../store/database/visitQueries';

export default function PassButton({ visit }: { visit: LocalVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (visit.status !== 'expected' || visit.passToken === null) return null;
  return (
    <Button
      variant="secondary"
      icon="pass"
      label={t('passes.title')}
      onPress={() => navigation.navigate('VisitorPass', { visitId: visit.id })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
