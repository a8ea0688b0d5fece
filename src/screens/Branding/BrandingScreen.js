import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import BottomBar from '../../components/screen/BottomBar';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import QueryContent from '../../components/states/QueryContent';
import Tabs from '../../components/Tabs';
import useDiscardConfirmation from '../../hooks/useDiscardConfirmation';
import { useGetBrandingOptionsQuery } from '../../store/endpoints/organisation';
import LookTab from './components/LookTab';
import MenuTab from './components/MenuTab';
import useBrandingForm from './hooks/useBrandingForm';

const TAB_KEYS = ['look', 'menu'];

const renderTab = (key, { timeZones, defaultMenu }) =>
  key === 'look' ? (
    <LookTab timeZones={timeZones} />
  ) : (
    <MenuTab defaultMenu={defaultMenu} />
  );

const BrandingScreen = () => {
  const { t } = useTranslation();
  const optionsQuery = useGetBrandingOptionsQuery();
  const [activeTabKey, setActiveTabKey] = useState('look');
  const { form, hasChanges, saveChanges, isSaving } = useBrandingForm({
    onInvalid: () => setActiveTabKey('look'),
  });
  const { discardSheet } = useDiscardConfirmation(hasChanges);

  return (
    <Screen
      title={t('branding.title')}
      subtitle={hasChanges && t('branding.unsaved')}
    >
      <QueryContent query={optionsQuery}>
        {options => (
          <FormProvider {...form}>
            <OfflineBanner message={t('branding.offline')} />
            <Tabs
              tabs={TAB_KEYS.map(key => ({
                key,
                label: t(`branding.${key}.title`),
              }))}
              activeKey={activeTabKey}
              onChange={setActiveTabKey}
              renderTab={key => renderTab(key, options)}
              isSwipeEnabled={false}
            />
            <BottomBar>
              <Button
                label={t('branding.save')}
                disabled={!hasChanges}
                isBusy={isSaving}
                onPress={saveChanges}
              />
            </BottomBar>
          </FormProvider>
        )}
      </QueryContent>
      <ConfirmSheet sheet={discardSheet} />
    </Screen>
  );
};

export default BrandingScreen;
