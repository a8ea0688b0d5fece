import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import Notice from '../../components/Notice';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useTheme } from '../../theme';

const LoadErrorNotice = ({ errorCode, onRetry }) => {
  const { t } = useTranslation();

  return errorCode === 'offline' ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t('common.offlineHint')}
    />
  ) : (
    <Notice
      tone="error"
      message={getErrorMessage(errorCode)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

/** Covers a viewer with a spinner, or with an error that leaves a thumbnail visible, until `file`, a result of useMediaUri, has loaded. */
const MediaLoadStatus = ({ file: { uri, errorCode, retry } }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (uri) {
    return null;
  }
  return (
    <Column
      justify={errorCode ? 'flex-start' : 'center'}
      padding="lg"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {errorCode ? (
        <LoadErrorNotice errorCode={errorCode} onRetry={retry} />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.text}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
});

export default MediaLoadStatus;
