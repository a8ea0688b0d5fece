import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import List from '../../components/screen/List';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import { showToast } from '../../components/Toast';
import { ROUTES } from '../../navigation/routes';
import {
  useListApiKeysQuery,
  useRevokeApiKeyMutation,
} from '../../store/endpoints/apiKeys';
import ApiKeyCard from './components/ApiKeyCard';
import ApiKeySheet from './components/ApiKeySheet';

const ApiKeysScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useListApiKeysQuery();
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const detailSheet = useSheet();
  const confirmSheet = useSheet();
  const creationAction = {
    icon: 'plus',
    label: t('apiKeys.new'),
    onPress: () => navigation.navigate(ROUTES.apiKeyEditor),
  };

  const confirmRevocation = async ({ id, label }) => {
    await detailSheet.close();
    confirmSheet.open({
      title: t('apiKeys.revokeTitle', { label }),
      message: t('apiKeys.revokeMessage'),
      confirmLabel: t('apiKeys.revoke'),
      onConfirm: async () => {
        await revokeApiKey(id).unwrap();
        showToast(t('apiKeys.revokeDone'));
      },
    });
  };

  return (
    <Screen title={t('apiKeys.title')}>
      <OfflineBanner message={t('people.offline')} />
      <QueryContent query={query}>
        {({ items }) => (
          <>
            <List
              hasFloatingButton
              items={items}
              renderItem={apiKey => (
                <ApiKeyCard
                  apiKey={apiKey}
                  onPress={() => detailSheet.open(apiKey)}
                />
              )}
              empty={
                <EmptyState
                  icon="key-chain-variant"
                  title={t('apiKeys.emptyTitle')}
                  message={t('apiKeys.emptyMessage')}
                  action={creationAction}
                />
              }
              onRefresh={() => query.refetch().unwrap()}
            />
            {items.length > 0 && <FloatingButton {...creationAction} />}
          </>
        )}
      </QueryContent>
      {detailSheet.isOpen && (
        <ApiKeySheet sheet={detailSheet} onRevoke={confirmRevocation} />
      )}
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default ApiKeysScreen;
