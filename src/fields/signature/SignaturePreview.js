import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import MediaThumbnail from '../../components/MediaThumbnail';
import TaggedRow from '../../components/TaggedRow';
import Text from '../../components/Text';
import i18next from '../../i18n';
import { formatTimestamp } from '../../i18n/format';

const MIN_TEXT_WIDTH = 110;

export const formatSigner = ({ signerName }) =>
  signerName
    ? i18next.t('capture.signature.signedBy', { name: signerName })
    : i18next.t('capture.signature.signed');

/** A signature with its signer and time. `children` are actions, which go under large text. */
const SignaturePreview = ({ item, children }) => (
  <Column gap="sm">
    <MediaThumbnail item={item} kind="signature" style={styles.picture} />
    <TaggedRow
      minTextWidth={MIN_TEXT_WIDTH}
      tag={children && <Row>{children}</Row>}
    >
      <View>
        <Text variant="captionStrong">{formatSigner(item)}</Text>
        {Boolean(item.capturedAt) && (
          <Text variant="caption" color="textMuted">
            {formatTimestamp(item.capturedAt)}
          </Text>
        )}
      </View>
    </TaggedRow>
  </Column>
);

const styles = StyleSheet.create({
  picture: { aspectRatio: 2.5 },
});

export default SignaturePreview;
