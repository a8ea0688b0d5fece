import { makeStyles } from '../theme';
import { Column } from './Layout';

/** Takes Column's props. */
const Card = ({ style, ...props }) => {
  const styles = useStyles();

  return <Column style={[styles.card, style]} {...props} />;
};

const useStyles = makeStyles(({ colors, radii }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default Card;
