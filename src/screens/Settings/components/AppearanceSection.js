import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../../components/Card';
import ChoiceButtons from '../../../components/inputs/ChoiceButtons';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import useAsyncAction from '../../../hooks/useAsyncAction';
import {
  savePreferences,
  selectThemeMode,
  THEME_MODES,
} from '../../../store/preferencesSlice';

const AppearanceSection = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const themeMode = useSelector(selectThemeMode);
  const [saveThemeMode] = useAsyncAction(mode =>
    dispatch(savePreferences({ themeMode: mode })),
  );

  return (
    <>
      <SectionHeading title={t('branding.appearance.title')} />
      <Card gap="sm" padding="md">
        <ChoiceButtons
          label={t('branding.appearance.title')}
          options={THEME_MODES.map(mode => ({
            id: mode,
            label: t(`branding.appearance.${mode}`),
          }))}
          value={themeMode}
          onChange={saveThemeMode}
        />
        <Text variant="caption" color="textMuted">
          {t(`branding.appearance.${themeMode}Hint`)}
        </Text>
      </Card>
    </>
  );
};

export default AppearanceSection;
