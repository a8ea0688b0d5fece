import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import IconBadge from '../../../components/IconBadge';
import IconButton from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import BottomBar from '../../../components/screen/BottomBar';
import ScrollContent from '../../../components/screen/ScrollContent';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import Text from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useDevice } from '../../../device/DeviceContext';
import useAsyncAction from '../../../hooks/useAsyncAction';
import Attribute from './Attribute';

/** The only view of a key's secret. It asks before the user leaves without a copy. */
const CreatedApiKey = ({ apiKey }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useDevice();
  const confirmSheet = useSheet();
  const [isCopied, setIsCopied] = useState(false);

  usePreventRemove(!isCopied, ({ data }) =>
    confirmSheet.open({
      title: t('apiKeys.leaveTitle'),
      message: t('apiKeys.leaveMessage'),
      confirmLabel: t('apiKeys.leave'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  const [copyKey] = useAsyncAction(async () => {
    await clipboard.copyText(apiKey.key);
    setIsCopied(true);
    showToast(t('apiKeys.keyCopied'));
  });

  const [copyAddress] = useAsyncAction(async () => {
    await clipboard.copyText(apiKey.baseUrl);
    showToast(t('apiKeys.addressCopied'));
  });

  return (
    <>
      <ScrollContent>
        <Column gap="sm" padding="sm" align="center">
          <IconBadge icon="key-variant" tone="success" size={64} />
          <Text role="heading" variant="sheetTitle" align="center">
            {t('apiKeys.readyTitle')}
          </Text>
          <Text color="textMuted" align="center">
            {t('apiKeys.readyMessage')}
          </Text>
        </Column>
        <DividedCard>
          <Attribute label={apiKey.label} text={apiKey.key} />
          <Attribute
            label={t('apiKeys.address')}
            text={apiKey.baseUrl}
            trailing={
              <IconButton
                icon="content-copy"
                color="accent"
                size={20}
                label={t('apiKeys.copyAddress')}
                onPress={copyAddress}
              />
            }
          />
        </DividedCard>
        <Text variant="caption" color="textMuted" align="center">
          {t('apiKeys.usageHint')}
        </Text>
      </ScrollContent>
      <BottomBar>
        <Button
          variant="outline"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
        <Button
          icon={isCopied ? 'check' : 'content-copy'}
          label={t('apiKeys.copyKey')}
          onPress={copyKey}
        />
      </BottomBar>
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default CreatedApiKey;
