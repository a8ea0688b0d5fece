import { useTranslation } from 'react-i18next';
import ActionListSheet from '../../../components/sheets/ActionListSheet';
import useSheet from '../../../components/sheets/useSheet';
import { canHideMenuItem } from '../../../domain/branding';
import { getMenuLabel } from '../../../hooks/useMenu';
import IconSheet from './IconSheet';
import RenameSheet from './RenameSheet';

/** Open `actionSheet` with a menu item. `onChange(key, changes)` receives each edit. */
const MenuItemSheets = ({ actionSheet, onChange }) => {
  const { t } = useTranslation();
  const renameSheet = useSheet();
  const iconSheet = useSheet();

  const buildVisibilityAction = ({ key, isHidden }) => ({
    icon: isHidden ? 'eye-outline' : 'eye-off-outline',
    label: t(isHidden ? 'branding.menu.show' : 'branding.menu.hide'),
    hint: t('branding.menu.hideHint'),
    onPress: () => onChange(key, { isHidden: !isHidden }),
  });

  const buildActions = item => [
    {
      icon: 'pencil-outline',
      label: t('branding.menu.rename'),
      onPress: () => renameSheet.open(item),
    },
    {
      icon: 'shape-outline',
      label: t('branding.menu.changeIcon'),
      onPress: () => iconSheet.open(item),
    },
    ...(canHideMenuItem(item) ? [buildVisibilityAction(item)] : []),
  ];

  return (
    <>
      {actionSheet.isOpen && (
        <ActionListSheet
          sheet={actionSheet}
          title={getMenuLabel(actionSheet.payload, t)}
          actions={buildActions(actionSheet.payload)}
        />
      )}
      {renameSheet.isOpen && (
        <RenameSheet sheet={renameSheet} onChange={onChange} />
      )}
      {iconSheet.isOpen && <IconSheet sheet={iconSheet} onChange={onChange} />}
    </>
  );
};

export default MenuItemSheets;
