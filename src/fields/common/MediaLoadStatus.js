import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import Notice from '../../components/Notice';
import { getErrorMessage } from '../../i18n/errorMessages';
import { makeStyles, useTheme } from '../../theme';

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

/** A spinner or an error in the centre of a viewer, until `file`, a result of useMediaUri, has loaded. */
const MediaLoadStatus = ({ file: { uri, errorCode, retry } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  if (uri) {
    return null;
  }
  return (
    <Column justify="center" style={[StyleSheet.absoluteFill, styles.overlay]}>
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

const useStyles = makeStyles(({ sizes, spacing }) => ({
  // The padding leaves room for the photo viewer's arrows.
  overlay: {
    paddingHorizontal: sizes.touchTarget + spacing.md,
    pointerEvents: 'box-none',
  },
}));

export default MediaLoadStatus;
