import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchInput from '../../components/inputs/SearchInput';
import { Column } from '../../components/Layout';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import { TabBar } from '../../components/Tabs';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { ROUTES } from '../../navigation/routes';
import { makeStyles } from '../../theme';
import UserList from './components/UserList';

const TAB_KEYS = ['all', 'active', 'invited', 'deactivated'];
const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 300;

const UsersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tabKey, setTabKey] = useState('all');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  return (
    <Screen
      title={t('people.users.title')}
      action={{
        icon: 'table-arrow-up',
        label: t('people.import.title'),
        onPress: () => navigation.navigate(ROUTES.userImport),
      }}
    >
      <OfflineBanner message={t('people.offline')} />
      <TabBar
        tabs={TAB_KEYS.map(key => ({
          key,
          label: t(`people.statuses.${key}`),
        }))}
        activeKey={tabKey}
        onChange={setTabKey}
      />
      <Column style={styles.search}>
        <SearchInput
          label={t('people.users.search')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </Column>
      <UserList searchText={searchText} tabKey={tabKey} />
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));

export default UsersScreen;
