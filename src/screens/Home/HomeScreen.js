import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import IconButton from '../../components/IconButton';
import usePullToRefresh from '../../components/screen/usePullToRefresh';
import SetupChecklist from '../../components/SetupChecklist';
import { useMenuItems } from '../../hooks/useMenu';
import useSyncNow from '../../hooks/useSyncNow';
import { selectOrganisation } from '../../store/sessionSlice';
import { makeStyles } from '../../theme';
import BrandBar from './components/BrandBar';
import BrandBlock from './components/BrandBlock';
import DraftShortcut from './components/DraftShortcut';
import Greeting from './components/Greeting';
import InboxButton from './components/InboxButton';
import MenuGrid from './components/MenuGrid';
import RecentSubmissions from './components/RecentSubmissions';
import SyncCard from './components/SyncCard';
import TodayCard from './components/TodayCard';

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const organisation = useSelector(selectOrganisation);
  const menuItems = useMenuItems();
  const [startSync] = useSyncNow();
  const refreshControl = usePullToRefresh(startSync);

  return (
    <View style={styles.screen}>
      <BrandBar
        organisation={organisation}
        topInset={insets.top}
        trailing={<InboxButton />}
        leading={
          <IconButton
            icon="menu"
            color="onBrand"
            label={t('home.openMenu')}
            onPress={navigation.openDrawer}
          />
        }
      />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <BrandBlock heading={<Greeting />}>
          <SetupChecklist />
          <TodayCard />
          <SyncCard />
          <MenuGrid
            items={menuItems}
            onSelect={item => navigation.navigate(item.route)}
          />
          <DraftShortcut />
          <RecentSubmissions />
        </BrandBlock>
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

export default HomeScreen;
