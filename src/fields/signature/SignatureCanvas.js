import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import DrawingCanvas from '../../components/media/drawing/DrawingCanvas';
import StrokePaths from '../../components/media/drawing/StrokePaths';
import { getStrokeBounds } from '../../components/media/drawing/strokes';
import useLayoutSize from '../../components/media/useLayoutSize';
import Text from '../../components/Text';
import { makeStyles } from '../../theme';
import { SIGNATURE_COLORS } from '../../theme/drawingColors';

const BRUSH = { tool: 'pen', color: SIGNATURE_COLORS.ink, width: 3 };
const EXPORT_SIZE = { width: 250, height: 100 };
const EXPORT_MARGIN = 10;
const GUIDE_HEIGHT_RATIO = 0.64;

/** Centres `strokes` in the exported picture, and shrinks them to fit. */
const buildFitTransform = strokes => {
  const { x, y, width, height } = getStrokeBounds(strokes);
  const scale = Math.min(
    1,
    (EXPORT_SIZE.width - 2 * EXPORT_MARGIN) / width,
    (EXPORT_SIZE.height - 2 * EXPORT_MARGIN) / height,
  );
  const offsetX = EXPORT_SIZE.width / 2 - (x + width / 2) * scale;
  const offsetY = EXPORT_SIZE.height / 2 - (y + height / 2) * scale;
  return `translate(${offsetX} ${offsetY}) scale(${scale})`;
};

/** The area to sign on. `exportRef` receives a cropped copy of the signature, hidden behind it. */
const SignatureCanvas = ({ drawing, exportRef }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { strokes, isEmpty } = drawing;
  const [emptySize, storeEmptySize] = useLayoutSize();

  // Strokes stay where they are when the canvas is resized, so the guide must too.
  const handleLayout = event => isEmpty && storeEmptySize(event);

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <View
        ref={exportRef}
        aria-hidden
        collapsable={false}
        style={styles.export}
      >
        <Svg {...EXPORT_SIZE}>
          <Rect {...EXPORT_SIZE} fill={SIGNATURE_COLORS.paper} />
          {!isEmpty && (
            <G transform={buildFitTransform(strokes)}>
              <StrokePaths strokes={strokes} />
            </G>
          )}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.paper]}>
        {emptySize && (
          <View
            style={[
              styles.guide,
              { top: emptySize.height * GUIDE_HEIGHT_RATIO },
            ]}
          >
            <Text variant="caption" align="center" style={styles.guideText}>
              {t('capture.signature.guide')}
            </Text>
          </View>
        )}
      </View>
      <DrawingCanvas
        label={t('capture.signature.area')}
        drawing={drawing}
        brush={BRUSH}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.inputBorder,
  },
  export: { position: 'absolute', ...EXPORT_SIZE },
  paper: { backgroundColor: SIGNATURE_COLORS.paper },
  guide: {
    position: 'absolute',
    start: spacing.xl,
    end: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: SIGNATURE_COLORS.guide,
  },
  guideText: { color: SIGNATURE_COLORS.guide },
}));

export default SignatureCanvas;
