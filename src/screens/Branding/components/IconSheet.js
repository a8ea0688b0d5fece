import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import SearchInput from '../../../components/inputs/SearchInput';
import Sheet, { SheetList } from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { getMenuLabel } from '../../../hooks/useMenu';
import { makeStyles } from '../../../theme';
import { getIconLabel, searchIcons } from '../menuIcons';

const COLUMN_COUNT = 5;

const IconCell = ({ name, isSelected, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={getIconLabel(name)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        <Icon
          name={name}
          size={28}
          color={isSelected ? 'onPrimary' : 'accent'}
        />
      </View>
    </Touchable>
  );
};

const IconSheet = ({ sheet, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const iconNames = useMemo(() => searchIcons(query), [query]);
  const menuItem = sheet.payload;

  const selectIcon = icon => {
    onChange(menuItem.key, { icon });
    sheet.close();
  };

  return (
    <Sheet
      sheet={sheet}
      title={t('branding.menu.iconTitle', { name: getMenuLabel(menuItem, t) })}
      isScrollable={false}
    >
      <SearchInput
        label={t('branding.menu.searchIcons')}
        value={query}
        onChangeText={setQuery}
      />
      <SheetList
        data={iconNames}
        numColumns={COLUMN_COUNT}
        keyExtractor={name => name}
        keyboardShouldPersistTaps="handled"
        style={styles.grid}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            {t('common.noMatches', { query })}
          </Text>
        }
        renderItem={({ item: name }) => (
          <IconCell
            name={name}
            isSelected={name === menuItem.icon}
            onPress={() => selectIcon(name)}
          />
        )}
      />
    </Sheet>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  // A fixed height keeps the sheet still while the search narrows the grid.
  grid: { height: 390, flexGrow: 0, marginHorizontal: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  tile: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
  selectedTile: { backgroundColor: colors.primary },
}));

export default IconSheet;
