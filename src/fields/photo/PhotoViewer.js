import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import DarkModal from '../../components/media/DarkModal';
import Text from '../../components/Text';
import useMediaUri from '../../hooks/useMediaUri';
import CaptureDetails from '../common/CaptureDetails';
import PhotoActions from './PhotoActions';
import PhotoPager from './PhotoPager';

const styles = StyleSheet.create({
  // A fixed height, so that photos keep their size during a swipe.
  details: { flexGrow: 0, flexShrink: 0, height: 140 },
});

/** With `answer`, from usePhotoAnswer, the photos can be changed. */
const PhotoViewer = ({ title, items, initialIndex, answer, onClose }) => {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const index = Math.min(selectedIndex, items.length - 1);
  const item = items[index];
  const file = useMediaUri(item, { kind: 'photo' });

  const removePhoto = removedItem => {
    if (items.length === 1) {
      onClose();
    }
    return answer.removeItem(removedItem);
  };

  return (
    <DarkModal
      title={title}
      subtitle={t('capture.photo.position', {
        number: index + 1,
        total: items.length,
      })}
      onClose={onClose}
    >
      <PhotoPager
        items={items}
        index={index}
        file={file}
        onIndexChange={setSelectedIndex}
      />
      <ScrollView style={styles.details}>
        <Column gap="sm" padding="lg">
          {Boolean(item.caption) && (
            <Text variant="value" maxFontSizeMultiplier={1.4}>
              {item.caption}
            </Text>
          )}
          <CaptureDetails item={item} />
        </Column>
      </ScrollView>
      {answer && (
        <PhotoActions
          answer={answer}
          item={item}
          uri={file.uri}
          onRemove={removePhoto}
        />
      )}
    </DarkModal>
  );
};

export default PhotoViewer;
