import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../shared/components/Card';
import Screen from '../../shell/components/Screen';
import VisitDetail from '../components/VisitDetail';

export default function VisitDetailScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['VisitDetail']>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('visits.detailTitle')} isNarrow>
      <Card isFlush isFlexible style={styles.card}>
        <VisitDetail key={route.params.visitId} {...route.params} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});
