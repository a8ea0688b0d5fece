import { View } from 'react-native';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import { Column, Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { splitList } from '../../../domain/lists';
import useIsTextLarge from '../../../hooks/useIsTextLarge';
import { makeStyles } from '../../../theme';

const MenuTile = ({ item, onPress }) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.tile}>
      <IconBadge icon={item.icon} size={52} />
      <Text
        variant="captionStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.6}
      >
        {item.label}
      </Text>
    </Container>
  );
};

/** Three tiles a row. An item that is alone in its row spans it. Without `onSelect`, tiles are static. */
const MenuGrid = ({ items, onSelect }) => {
  const columnCount = useIsTextLarge() ? 2 : 3;
  const getPressHandler = item => onSelect && (() => onSelect(item));

  return (
    <Column gap="sm">
      {splitList(items, columnCount).map(rowItems => (
        <Row key={rowItems[0].key} gap="sm" align="stretch">
          {rowItems.map(item => (
            <Card key={item.key} fill>
              {rowItems.length === 1 ? (
                <ListRow
                  icon={item.icon}
                  title={item.label}
                  onPress={getPressHandler(item)}
                />
              ) : (
                <MenuTile item={item} onPress={getPressHandler(item)} />
              )}
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md + 2,
  },
}));

export default MenuGrid;
