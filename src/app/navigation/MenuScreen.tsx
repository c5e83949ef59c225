import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Screen from '../../features/shell/components/Screen';
import FormScrollView from '../../shared/components/FormScrollView';
import IconTile from '../../shared/components/IconTile';
import ListRow from '../../shared/components/ListRow';
import ListSection from '../../shared/components/ListSection';
import { groupBy } from '../../shared/utils/collections';
import { useScreens } from './useScreens';

/** The phone's More tab: every menu screen that has no tab of its own. */
export default function MenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = groupBy(useScreens().overflowScreens, ({ menu }) => menu.section);
  return (
    <Screen title={t('shell.more')} isNarrow>
      <FormScrollView>
        {[...sections].map(([section, screens]) => (
          <ListSection key={section} title={t(`shell.sections.${section}`)}>
            {screens.map(({ name, menu }) => (
              <ListRow
                key={name}
                title={t(menu.labelKey)}
                leading={<IconTile icon={menu.icon} size={36} />}
                onPress={() => navigation.dispatch(CommonActions.navigate(name))}
              />
            ))}
          </ListSection>
        ))}
      </FormScrollView>
    </Screen>
  );
}
