import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import Notice from '../../components/Notice';
import { useDevice } from '../../device/DeviceContext';
import CameraDeniedNotice from '../common/CameraDeniedNotice';
import CaptureTile from '../common/CaptureTile';
import useCameraAccess from '../common/useCameraAccess';
import useMediaImport from '../common/useMediaImport';
import PhotoCamera from './PhotoCamera';
import PhotoGrid from './PhotoGrid';
import PhotoViewer from './PhotoViewer';
import usePhotoAnswer from './usePhotoAnswer';

const PhotoInput = props => {
  const { t } = useTranslation();
  const { gallery } = useDevice();
  const answer = usePhotoAnswer(props);
  const cameraAccess = useCameraAccess(answer.prepareCapture);
  const [viewedIndex, setViewedIndex] = useState(null);
  const { field } = props;
  const { items, quota } = answer;
  const hasPhotos = items.length > 0;
  const canAdd = quota.remainingCount > 0;

  const [importPhotos, isImporting] = useMediaImport(answer, {
    pickFiles: () => gallery.pickPhotos({ maxCount: quota.remainingCount }),
    storeItem: ({ uri }) =>
      answer.storePhoto({
        uri,
        captureSource: 'gallery',
        capturedAt: new Date().toISOString(),
      }),
  });

  const cameraTile = canAdd && (
    <CaptureTile
      icon="camera-outline"
      label={t('capture.camera')}
      isSquare={hasPhotos}
      disabled={isImporting}
      onPress={cameraAccess.openCamera}
    />
  );
  const galleryTile = canAdd && !field.isCameraOnly && (
    <CaptureTile
      icon="image-outline"
      label={t('capture.gallery')}
      isSquare={hasPhotos}
      isBusy={isImporting}
      onPress={importPhotos}
    />
  );

  return (
    <>
      {hasPhotos && (
        <PhotoGrid items={items} onOpen={setViewedIndex}>
          {cameraTile}
          {galleryTile}
        </PhotoGrid>
      )}
      {!hasPhotos && canAdd && (
        <Row gap="sm" align="stretch">
          {cameraTile}
          {galleryTile}
        </Row>
      )}
      {!canAdd && quota.isShared && (
        <Notice message={t('capture.photo.limitReached', quota)} />
      )}
      <CameraDeniedNotice access={cameraAccess} />
      {cameraAccess.isOpen && (
        <PhotoCamera
          title={field.label}
          answer={answer}
          onClose={cameraAccess.closeCamera}
        />
      )}
      {hasPhotos && viewedIndex !== null && (
        <PhotoViewer
          title={field.label}
          items={items}
          initialIndex={viewedIndex}
          answer={answer}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
};

export default PhotoInput;
