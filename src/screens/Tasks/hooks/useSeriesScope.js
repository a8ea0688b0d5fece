import { useTranslation } from 'react-i18next';
import useSheet from '../../../components/sheets/useSheet';

const SCOPE_ICONS = {
  single: 'calendar-blank-outline',
  following: 'calendar-multiple',
};

/**
 * Asks whether a change covers one occurrence or all following ones. Spread `scopeSheetProps`
 * on an ActionListSheet, and call `askForScope({ title, isDestructive, onSelect })`.
 */
const useSeriesScope = () => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { title, isDestructive, onSelect } = sheet.payload ?? {};

  const actions = Object.entries(SCOPE_ICONS).map(([scope, icon]) => ({
    icon,
    label: t(`tasks.scope.${scope}`),
    isDestructive,
    onPress: () => onSelect(scope),
  }));
  return {
    askForScope: sheet.open,
    scopeSheetProps: { sheet, title, actions },
  };
};

export default useSeriesScope;
