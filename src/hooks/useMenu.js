import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getPermittedMenuItems } from '../domain/rights';
import { MENU_ROUTES } from '../navigation/routes';
import { selectOrganisation, selectUser } from '../store/sessionSlice';

export const getMenuLabel = (item, t) => item.label || t(`menu.${item.key}`);

/** The organisation's menu, as far as the user may open it. */
export const useMenuItems = () => {
  const { t } = useTranslation();
  const { menu } = useSelector(selectOrganisation);
  const user = useSelector(selectUser);

  return getPermittedMenuItems(menu, user)
    .filter(item => item.key in MENU_ROUTES)
    .map(item => ({
      ...item,
      label: getMenuLabel(item, t),
      route: MENU_ROUTES[item.key],
    }));
};

/** The organisation's name for a menu item, which is also its screen's title. */
export const useMenuLabel = key => {
  const { t } = useTranslation();
  const { menu } = useSelector(selectOrganisation);

  return getMenuLabel(
    menu.find(item => item.key === key),
    t,
  );
};
