import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import IconBadge from '../../../components/IconBadge';
import { Column, Row } from '../../../components/Layout';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { TYPE_DEFAULTS_BY_GROUP } from '../../../domain/formEditor/fieldDefaults';
import { FIELD_TYPES } from '../../../fields/registry';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { makeStyles } from '../../../theme';
import { getTypeName } from '../descriptions';

const MAX_FONT_SCALE_FOR_NARROW_TILES = 1.15;

/** `onSelect(type)` runs after the sheet has closed. */
const FieldTypeSheet = ({ sheet, title, excludedGroup, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_NARROW_TILES;
  const groups = Object.keys(TYPE_DEFAULTS_BY_GROUP).filter(
    group => group !== excludedGroup,
  );

  const [selectType] = useAsyncAction(async type => {
    await sheet.close();
    onSelect(type);
  });

  return (
    <Sheet sheet={sheet} title={title}>
      {groups.map(group => (
        <Column key={group} gap="xs">
          <Text role="heading" variant="captionStrong" color="textMuted">
            {t(`formEditor.typeGroups.${group}`)}
          </Text>
          <Row wrap align="flex-start">
            {Object.keys(TYPE_DEFAULTS_BY_GROUP[group]).map(type => (
              <Touchable
                key={type}
                onPress={() => selectType(type)}
                style={[styles.tile, hasLargeText && styles.wideTile]}
              >
                <IconBadge icon={FIELD_TYPES[type].icon} />
                <Text variant="tag" align="center">
                  {getTypeName(type)}
                </Text>
              </Touchable>
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
  },
  wideTile: { width: '50%' },
}));

export default FieldTypeSheet;
