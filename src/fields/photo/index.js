import { useState } from 'react';
import i18next from '../../i18n';
import MediaCount from '../common/MediaCount';
import MediaDisplay from '../common/MediaDisplay';
import PhotoGrid from './PhotoGrid';
import PhotoInput from './PhotoInput';
import PhotoViewer from './PhotoViewer';

const Display = ({ field, value }) => {
  const [viewedIndex, setViewedIndex] = useState(null);

  return (
    <MediaDisplay>
      <PhotoGrid items={value} onOpen={setViewedIndex} />
      {viewedIndex !== null && (
        <PhotoViewer
          title={field.label}
          items={value}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </MediaDisplay>
  );
};

export default {
  icon: 'camera-outline',
  Input: PhotoInput,
  Badge: MediaCount,
  Display,
  formatValue: value =>
    i18next.t('capture.photo.value', { count: value.length }),
};
