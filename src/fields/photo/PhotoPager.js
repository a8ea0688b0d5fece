import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import IconButton from '../../components/IconButton';
import { Column } from '../../components/Layout';
import FittedImage from '../../components/media/FittedImage';
import useLayoutSize from '../../components/media/useLayoutSize';
import useMediaUri from '../../hooks/useMediaUri';
import { makeStyles, useTheme } from '../../theme';
import MediaLoadStatus from '../common/MediaLoadStatus';

const getMediaId = item => item.mediaId;

/** The thumbnail shows at once, and the full photo at `uri` covers it when it has loaded. */
const PhotoPage = ({ item, uri, containerSize }) => {
  const { t } = useTranslation();
  const thumbnail = useMediaUri(item, { kind: 'photo', variant: 'thumbnail' });
  const previewUri = thumbnail.uri ?? uri;

  return (
    previewUri && (
      <FittedImage uri={previewUri} containerSize={containerSize}>
        {uri && (
          <Image
            accessible
            aria-label={item.caption ?? t('media.kinds.photo')}
            source={{ uri }}
            // Android would otherwise decode the file at the view's size, which blurs a zoom.
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        )}
      </FittedImage>
    )
  );
};

/** Photos to swipe and zoom. `file` is the useMediaUri result of the one at `index`. */
const PhotoPager = ({ items, index, file, onIndexChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const galleryRef = useRef(null);
  const [containerSize, handleLayout] = useLayoutSize();

  const showPhoto = nextIndex => {
    galleryRef.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  };

  return (
    <Column fill justify="center" onLayout={handleLayout}>
      {containerSize && (
        <Gallery
          // The library keeps its scroll position when an item is removed.
          key={items.length}
          ref={galleryRef}
          data={items}
          initialIndex={index}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          keyExtractor={getMediaId}
          onIndexChange={onIndexChange}
          renderItem={(item, itemIndex) => (
            <PhotoPage
              item={item}
              uri={itemIndex === index ? file.uri : null}
              containerSize={containerSize}
            />
          )}
        />
      )}
      <MediaLoadStatus file={file} />
      {index > 0 && (
        <IconButton
          icon="chevron-left"
          color="text"
          label={t('capture.photo.previous')}
          onPress={() => showPhoto(index - 1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {index < items.length - 1 && (
        <IconButton
          icon="chevron-right"
          color="text"
          label={t('capture.photo.next')}
          onPress={() => showPhoto(index + 1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  arrow: {
    position: 'absolute',
    opacity: 0.85,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  previous: { start: spacing.sm },
  next: { end: spacing.sm },
}));

export default PhotoPager;
