import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useSheet from '../../../components/sheets/useSheet';
import SortableList from '../../../components/SortableList';
import Text from '../../../components/Text';
import { getMenuLabel } from '../../../hooks/useMenu';
import MenuItemCard from './MenuItemCard';
import MenuItemSheets from './MenuItemSheets';
import ResetButton from './ResetButton';

const getItemKey = item => item.key;

const MenuTab = ({ defaultMenu }) => {
  const { t } = useTranslation();
  const { value: menu, onChange: setMenu } = useController({
    name: 'menu',
  }).field;
  const actionSheet = useSheet();

  const updateItem = (key, changes) =>
    setMenu(
      menu.map(item => (item.key === key ? { ...item, ...changes } : item)),
    );

  return (
    <>
      <SortableList
        items={menu}
        keyExtractor={getItemKey}
        getItemLabel={item => getMenuLabel(item, t)}
        onReorder={setMenu}
        renderItem={(item, _index, dragHandle) => (
          <MenuItemCard
            item={item}
            dragHandle={dragHandle}
            onPress={() => actionSheet.open(item)}
          />
        )}
        header={
          <Text variant="caption" color="textMuted">
            {t('branding.menu.hint')}
          </Text>
        }
        footer={
          <ResetButton
            label={t('branding.menu.reset')}
            message={t('branding.menu.wasReset')}
            defaultValues={{ menu: defaultMenu }}
          />
        }
      />
      <MenuItemSheets actionSheet={actionSheet} onChange={updateItem} />
    </>
  );
};

export default MenuTab;
