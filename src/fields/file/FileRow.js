import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { Row } from '../../components/Layout';
import ListRow from '../../components/ListRow';
import { useDevice } from '../../device/DeviceContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import i18next from '../../i18n';
import { formatBytes } from '../../i18n/formatBytes';
import { loadMediaUri } from '../../sync/media/mediaUris';
import { makeStyles, useTheme } from '../../theme';

const TYPE_ICONS = [
  { pattern: /pdf$/, icon: 'file-pdf-box' },
  { pattern: /^image\//, icon: 'file-image-outline' },
  { pattern: /csv|excel|spreadsheet/, icon: 'file-table-outline' },
];

const getFileIcon = ({ contentType }) =>
  TYPE_ICONS.find(({ pattern }) => pattern.test(contentType))?.icon ??
  'file-document-outline';

export const getFileName = item =>
  item.fileName ?? i18next.t('media.kinds.file');

/** An attached file. A tap opens it. */
const FileRow = ({ item, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { sharing } = useDevice();
  const fileName = getFileName(item);

  const [openFile, isOpening] = useAsyncAction(async () => {
    const uri = await dispatch(
      loadMediaUri({ item, kind: 'file', variant: 'content' }),
    );
    await sharing.openFile({ uri, fileName, contentType: item.contentType });
  });

  return (
    <Row style={styles.frame}>
      <ListRow
        aria-label={t('capture.file.open', { name: fileName })}
        aria-busy={isOpening}
        icon={getFileIcon(item)}
        title={fileName}
        subtitle={item.bytes && formatBytes(item.bytes)}
        trailing={
          isOpening ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            !onRemove && <Icon name="open-in-new" size={20} color="textMuted" />
          )
        }
        onPress={openFile}
        style={styles.row}
      />
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={t('capture.file.delete', { name: fileName })}
          onPress={() => onRemove(item)}
        />
      )}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  frame: {
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
  },
  row: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
}));

export default FileRow;
