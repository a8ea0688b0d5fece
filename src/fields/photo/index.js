import { useState } from 'react';
import { View } from 'react-native';
import i18next from '../../i18n';
import { useTheme } from '../../theme';
import MediaCount from '../common/MediaCount';
import PhotoGrid from './PhotoGrid';
import PhotoInput from './PhotoInput';
import PhotoViewer from './PhotoViewer';

const Display = ({ field, value }) => {
  const { spacing } = useTheme();
  const [viewedIndex, setViewedIndex] = useState(null);

  return (
    <View style={{ marginTop: spacing.xs }}>
      <PhotoGrid items={value} onOpen={setViewedIndex} />
      {viewedIndex !== null && (
        <PhotoViewer
          title={field.label}
          items={value}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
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
