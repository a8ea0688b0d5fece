import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import DividedCard from '../../../components/DividedCard';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import { showToast } from '../../../components/Toast';
import { getUserStatus } from '../../../domain/people';
import useAsyncAction from '../../../hooks/useAsyncAction';
import {
  useDeleteUserSessionsMutation,
  useResendInvitationMutation,
  useUpdateUserMutation,
} from '../../../store/endpoints/users';
import { refreshNow } from '../../../sync/synchronize';

const ActionRow = ({ onPress, ...props }) => {
  const [runAction, isRunning] = useAsyncAction(onPress);

  return (
    <ListRow
      trailing={null}
      disabled={isRunning}
      onPress={runAction}
      {...props}
    />
  );
};

const AccountActions = ({ user, confirmSheet }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [updateUser] = useUpdateUserMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const [deleteUserSessions] = useDeleteUserSessionsMutation();
  const name = user.displayName;
  const status = getUserStatus(user);

  const sendInvitation = async () => {
    await resendInvitation(user.id).unwrap();
    showToast(t('people.invitation.sent', { email: user.email }));
  };

  const setActive = async active => {
    await updateUser({ id: user.id, active }).unwrap();
    dispatch(refreshNow());
    showToast(
      active
        ? t('people.account.reactivated', { name })
        : t('people.account.deactivated', { name }),
    );
  };

  const confirmSignOut = () =>
    confirmSheet.open({
      title: t('people.account.signOutTitle', { name }),
      message: t('people.account.signOutMessage'),
      confirmLabel: t('people.account.signOut'),
      onConfirm: async () => {
        await deleteUserSessions(user.id).unwrap();
        showToast(t('people.account.signedOut', { name }));
      },
    });

  const confirmDeactivation = () =>
    confirmSheet.open({
      title: t('people.account.deactivateTitle', { name }),
      message: t('people.account.deactivateMessage', {
        count: user.apiKeyCount,
      }),
      confirmLabel: t('people.account.deactivate'),
      onConfirm: () => setActive(false),
    });

  return (
    <>
      <SectionHeading title={t('people.account.title')} />
      <DividedCard>
        {status === 'invited' && (
          <ActionRow
            icon="email-fast-outline"
            title={t('people.account.resend')}
            subtitle={user.email}
            onPress={sendInvitation}
          />
        )}
        {status === 'active' && (
          <ActionRow
            icon="cellphone-remove"
            title={t('people.account.signOut')}
            subtitle={t('people.account.deviceCount', {
              count: user.deviceCount,
            })}
            onPress={confirmSignOut}
          />
        )}
        {user.active ? (
          <ActionRow
            icon="account-cancel-outline"
            tone="error"
            title={t('people.account.deactivate')}
            subtitle={t('people.account.deactivateHint')}
            onPress={confirmDeactivation}
          />
        ) : (
          <ActionRow
            icon="account-check-outline"
            tone="success"
            title={t('people.account.reactivate')}
            subtitle={t('people.account.reactivateHint', {
              count: user.apiKeyCount,
            })}
            onPress={() => setActive(true)}
          />
        )}
      </DividedCard>
    </>
  );
};

export default AccountActions;
