import { makeStyles } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import { Column } from '../Layout';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import RightTags from './RightTags';

const MAX_TAG_COUNT = 2;

/** A list card for something that holds `rights`. Other props go to ListRow. */
const RightsCard = ({ rights, onPress, ...rowProps }) => {
  const styles = useStyles();

  return (
    <Card>
      <Touchable onPress={() => onPress()}>
        <ListRow
          trailing={<Icon name="chevron-right" color="textMuted" />}
          {...rowProps}
        />
        {rights && (
          <Column style={styles.tags}>
            <RightTags rights={rights} maxCount={MAX_TAG_COUNT} />
          </Column>
        )}
      </Touchable>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  tags: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));

export default RightsCard;
