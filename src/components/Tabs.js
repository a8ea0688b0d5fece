import { ScrollView, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { makeStyles } from '../theme';
import { Column } from './Layout';
import Text from './Text';
import Touchable from './Touchable';

/** Each tab is `{ key, label, count, isAlert }`; the last two are optional. */
export const TabBar = ({ tabs, activeKey, onChange }) => {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ key, label, count, isAlert }) => {
          const isActive = key === activeKey;
          const stateColor = isActive ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={() => onChange(key)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Text
                variant="label"
                color={isAlert ? 'error' : stateColor}
                maxFontSizeMultiplier={1.5}
              >
                {count ? `${label} ${count}` : label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

/** A TabBar over swipeable pages. `renderTab(key)` returns a page. */
const Tabs = ({
  tabs,
  activeKey,
  onChange,
  renderTab,
  isSwipeEnabled = true,
}) => (
  <TabView
    lazy
    swipeEnabled={isSwipeEnabled}
    navigationState={{
      index: tabs.findIndex(tab => tab.key === activeKey),
      routes: tabs,
    }}
    onIndexChange={index => onChange(tabs[index].key)}
    renderScene={({ route }) => (
      <Column fill role="tabpanel">
        {renderTab(route.key)}
      </Column>
    )}
    renderTabBar={() => (
      <TabBar tabs={tabs} activeKey={activeKey} onChange={onChange} />
    )}
  />
);

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderColor: colors.surface,
  },
  activeTab: { borderColor: colors.accent },
}));

export default Tabs;
