import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import useMediaUri from '../hooks/useMediaUri';
import { makeStyles, useTheme } from '../theme';
import Icon from './Icon';

const KIND_ICONS = { file: 'file-document-outline', video: 'video-outline' };

const Placeholder = ({ kind, isLoading, errorCode }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textMuted}
      />
    );
  }
  // A file has no thumbnail, and a video may have none.
  if (kind in KIND_ICONS) {
    return (
      <View accessible role="img" aria-label={t(`media.kinds.${kind}`)}>
        <Icon name={KIND_ICONS[kind]} color="textMuted" />
      </View>
    );
  }

  const isOffline = errorCode === 'offline';
  return (
    <View
      accessible
      role="img"
      aria-label={t(isOffline ? 'media.needsConnection' : 'media.unavailable')}
    >
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'image-off-outline'}
        color="textMuted"
      />
    </View>
  );
};

/** `item` is an element of a media answer. Give it a square `size`, or dimensions in `style`. */
const MediaThumbnail = ({ item, kind = 'photo', size, label, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [undecodableUri, setUndecodableUri] = useState(null);
  const { uri, isLoading, errorCode } = useMediaUri(
    kind === 'file' ? null : item,
    { kind, variant: 'thumbnail' },
  );
  const isSignature = kind === 'signature';

  return (
    <View
      style={[
        styles.frame,
        isSignature && styles.signatureFrame,
        { width: size, height: size },
        style,
      ]}
    >
      {uri && uri !== undecodableUri ? (
        <Image
          accessible
          accessibilityLabel={label ?? item.caption ?? t(`media.kinds.${kind}`)}
          source={{ uri }}
          resizeMode={isSignature ? 'contain' : 'cover'}
          onError={() => setUndecodableUri(uri)}
          style={[StyleSheet.absoluteFill, isSignature && styles.signature]}
        />
      ) : (
        <Placeholder kind={kind} isLoading={isLoading} errorCode={errorCode} />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.textMutedTint,
  },
  signatureFrame: { borderWidth: 1, borderColor: colors.border },
  // Signatures are dark strokes, so they need white behind them in dark mode too.
  signature: { backgroundColor: colors.logoBackground },
}));

export default MediaThumbnail;
