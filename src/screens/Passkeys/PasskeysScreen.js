import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import BottomBar from '../../components/screen/BottomBar';
import List from '../../components/screen/List';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import Text from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useDevice } from '../../device/DeviceContext';
import {
  useDeletePasskeyMutation,
  useListPasskeysQuery,
} from '../../store/endpoints/passkeys';
import PasskeyCard from './components/PasskeyCard';
import usePasskeyRegistration from './hooks/usePasskeyRegistration';

const PasskeysScreen = () => {
  const { t } = useTranslation();
  const isSupported = useDevice().passkeys.isSupported();
  const query = useListPasskeysQuery();
  const [deletePasskey] = useDeletePasskeyMutation();
  const [registerPasskey, isRegistering] = usePasskeyRegistration();
  const confirmSheet = useSheet();
  const hint = isSupported ? t('passkeys.hint') : t('passkeys.unsupported');

  const confirmRemoval = ({ id, label }) =>
    confirmSheet.open({
      title: t('passkeys.removeTitle', { label }),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: async () => {
        await deletePasskey(id).unwrap();
        showToast(t('passkeys.removed'));
      },
    });

  return (
    <Screen title={t('passkeys.title')}>
      <OfflineBanner message={t('people.offline')} />
      <QueryContent query={query}>
        {({ items }) => (
          <>
            <List
              items={items}
              renderItem={passkey => (
                <PasskeyCard
                  passkey={passkey}
                  onRemove={() => confirmRemoval(passkey)}
                />
              )}
              header={items.length > 0 && <Text color="textMuted">{hint}</Text>}
              empty={
                <EmptyState
                  icon="fingerprint"
                  title={t('passkeys.emptyTitle')}
                  message={hint}
                />
              }
              onRefresh={() => query.refetch().unwrap()}
            />
            {isSupported && (
              <BottomBar>
                <Button
                  icon="plus"
                  label={t('passkeys.add')}
                  isBusy={isRegistering}
                  onPress={registerPasskey}
                />
              </BottomBar>
            )}
          </>
        )}
      </QueryContent>
      <ConfirmSheet sheet={confirmSheet} />
    </Screen>
  );
};

export default PasskeysScreen;
