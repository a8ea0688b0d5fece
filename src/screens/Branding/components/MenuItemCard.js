import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { canHideMenuItem } from '../../../domain/branding';
import { getMenuLabel } from '../../../hooks/useMenu';

const styles = StyleSheet.create({
  row: { flex: 1, paddingEnd: 0 },
});

const MenuItemCard = ({ item, dragHandle, onPress }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <Row>
        <ListRow
          leading={
            <IconBadge
              icon={item.icon}
              tone={item.isHidden ? 'textMuted' : 'accent'}
            />
          }
          title={getMenuLabel(item, t)}
          subtitle={item.label && t(`menu.${item.key}`)}
          tag={
            item.isHidden && (
              <Tag icon="eye-off-outline" label={t('branding.menu.hidden')} />
            )
          }
          trailing={null}
          onPress={onPress}
          style={styles.row}
        >
          {!canHideMenuItem(item) && (
            <Text variant="caption" color="textMuted">
              {t('branding.menu.alwaysShown')}
            </Text>
          )}
        </ListRow>
        {dragHandle}
      </Row>
    </Card>
  );
};

export default MenuItemCard;
