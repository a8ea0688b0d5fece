import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { MAX_MEDIA_BYTES } from '../../domain/media';
import { formatBytes } from '../../i18n/formatBytes';
import CaptureTile from '../common/CaptureTile';
import { parseItemText } from '../common/itemText';
import useMediaAnswer from '../common/useMediaAnswer';
import useMediaImport from '../common/useMediaImport';
import useRemovalConfirmation from '../common/useRemovalConfirmation';
import FileRow from './FileRow';

const FileInput = props => {
  const { t } = useTranslation();
  const { documentPicker } = useDevice();
  const answer = useMediaAnswer(props);
  const { removalSheet, confirmRemoval } = useRemovalConfirmation(
    'file',
    answer.removeItem,
  );
  const { remainingCount } = answer.quota;

  const [importFiles, isImporting] = useMediaImport(answer, {
    pickFiles: () => documentPicker.pickDocuments({ maxCount: remainingCount }),
    storeItem: async ({ uri, contentType, fileName }) => ({
      ...(await answer.storeFile({ uri, contentType, fileName })),
      fileName: parseItemText(fileName),
      captureSource: 'files',
      capturedAt: new Date().toISOString(),
    }),
  });

  return (
    <>
      {answer.items.map(item => (
        <FileRow key={item.mediaId} item={item} onRemove={confirmRemoval} />
      ))}
      {remainingCount > 0 && (
        <>
          <Row>
            <CaptureTile
              icon="paperclip"
              label={t('capture.file.attach')}
              isBusy={isImporting}
              onPress={importFiles}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {t('capture.file.limit', {
              size: formatBytes(MAX_MEDIA_BYTES.file),
            })}
          </Text>
        </>
      )}
      <ConfirmSheet sheet={removalSheet} />
    </>
  );
};

export default FileInput;
