import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconBadge from '../../components/IconBadge';
import { Row } from '../../components/Layout';
import MediaThumbnail from '../../components/MediaThumbnail';
import Touchable from '../../components/Touchable';
import { makeStyles } from '../../theme';

/** Thumbnails in four columns. Each of `children` takes one more cell. */
const PhotoGrid = ({ items, onOpen, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row wrap style={styles.grid}>
      {items.map((item, index) => (
        <Touchable
          key={item.mediaId}
          aria-label={t('capture.photo.open', { number: index + 1 })}
          onPress={() => onOpen(index)}
          style={styles.cell}
        >
          <MediaThumbnail item={item} style={styles.thumbnail} />
          {Boolean(item.caption) && (
            <View style={styles.captionMark}>
              <IconBadge icon="text" size={22} />
            </View>
          )}
        </Touchable>
      ))}
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  grid: { margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  thumbnail: { aspectRatio: 1 },
  captionMark: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
}));

export default PhotoGrid;
