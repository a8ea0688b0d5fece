import { Column, Row } from '../../components/Layout';
import MediaThumbnail from '../../components/MediaThumbnail';
import Text from '../../components/Text';
import i18next from '../../i18n';
import { formatTimestamp } from '../../i18n/format';
import { makeStyles } from '../../theme';

export const formatSigner = ({ signerName }) =>
  signerName
    ? i18next.t('capture.signature.signedBy', { name: signerName })
    : i18next.t('capture.signature.signed');

/** A signature with its signer and time. `children` are actions beside them. */
const SignaturePreview = ({ item, children }) => (
  <Column gap="sm">
    <MediaThumbnail item={item} kind="signature" style={useStyles().picture} />
    <Row gap="xs">
      <Column fill>
        <Text variant="captionStrong">{formatSigner(item)}</Text>
        {Boolean(item.capturedAt) && (
          <Text variant="caption" color="textMuted">
            {formatTimestamp(item.capturedAt)}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  </Column>
);

const useStyles = makeStyles(({ colors }) => ({
  picture: { aspectRatio: 2.5, borderWidth: 1, borderColor: colors.border },
}));

export default SignaturePreview;
