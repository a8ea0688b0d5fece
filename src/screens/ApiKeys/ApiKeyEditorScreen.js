import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ApiKeyForm from './components/ApiKeyForm';
import CreatedApiKey from './components/CreatedApiKey';

const ApiKeyEditorScreen = () => {
  const { t } = useTranslation();
  const [createdKey, setCreatedKey] = useState(null);

  return (
    <Screen title={t('apiKeys.new')}>
      <OfflineBanner message={t('people.offline')} />
      {createdKey ? (
        <CreatedApiKey apiKey={createdKey} />
      ) : (
        <ApiKeyForm onCreated={setCreatedKey} />
      )}
    </Screen>
  );
};

export default ApiKeyEditorScreen;
