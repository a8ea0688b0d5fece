import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';
import { formatBytes } from '../../../i18n/formatBytes';
import { isStorageLow } from '../../../sync/media/storageSpace';
import { makeStyles, useTheme } from '../../../theme';

const StorageUsage = ({ usage: { unsentBytes, cachedBytes, freeBytes } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const usedBytes = unsentBytes + cachedBytes;
  const isLow = isStorageLow(freeBytes);
  const segments = [
    { name: 'unsent', bytes: unsentBytes, backgroundColor: colors.warning },
    { name: 'cached', bytes: cachedBytes, backgroundColor: colors.accent },
  ];

  return (
    <View>
      <ListRow
        icon={isLow ? 'alert-outline' : 'image-multiple-outline'}
        tone={isLow ? 'warning' : 'accent'}
        title={t('media.storage.used', { size: formatBytes(usedBytes) })}
        subtitle={t(isLow ? 'media.storage.low' : 'media.storage.free', {
          size: formatBytes(freeBytes),
        })}
      />
      <Column gap="sm" style={styles.details}>
        <Row aria-hidden align="stretch" style={styles.bar}>
          {segments.map(({ name, bytes, backgroundColor }) => (
            <View key={name} style={{ flexGrow: bytes, backgroundColor }} />
          ))}
        </Row>
        {segments.map(({ name, bytes, backgroundColor }) => (
          <Row key={name} accessible gap="sm">
            <View style={[styles.marker, { backgroundColor }]} />
            <Column fill>
              <Text variant="caption" color="textMuted">
                {t(`media.storage.${name}`)}
              </Text>
            </Column>
            <Text variant="captionStrong">{formatBytes(bytes)}</Text>
          </Row>
        ))}
      </Column>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  bar: {
    height: spacing.sm,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
}));

export default StorageUsage;
