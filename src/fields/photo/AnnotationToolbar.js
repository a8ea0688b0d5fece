import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import { Row } from '../../components/Layout';
import Touchable from '../../components/Touchable';
import { makeStyles } from '../../theme';
import { ANNOTATION_COLORS } from '../../theme/drawingColors';

const TOOL_ICONS = { pen: 'draw', arrow: 'arrow-top-right' };

const AnnotationToolbar = ({ brush, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row justify="space-between">
      <Row
        role="radiogroup"
        aria-label={t('capture.annotation.tool')}
        style={styles.tools}
      >
        {Object.entries(TOOL_ICONS).map(([tool, icon]) => (
          <IconButton
            key={tool}
            role="radio"
            aria-checked={tool === brush.tool}
            icon={icon}
            color={tool === brush.tool ? 'background' : 'text'}
            label={t(`capture.annotation.tools.${tool}`)}
            onPress={() => onChange({ ...brush, tool })}
            style={tool === brush.tool && styles.selectedTool}
          />
        ))}
      </Row>
      <Row role="radiogroup" aria-label={t('capture.annotation.color')}>
        {Object.entries(ANNOTATION_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={color === brush.color}
            aria-label={t(`capture.annotation.colors.${name}`)}
            onPress={() => onChange({ ...brush, color })}
            style={[
              styles.color,
              color === brush.color && styles.selectedColor,
            ]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </Row>
    </Row>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  tools: { borderRadius: radii.round, backgroundColor: colors.border },
  selectedTool: { borderRadius: radii.round, backgroundColor: colors.text },
  color: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedColor: {
    outlineWidth: 2,
    outlineOffset: -6,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
  swatch: { width: 28, height: 28, borderRadius: radii.round },
}));

export default AnnotationToolbar;
