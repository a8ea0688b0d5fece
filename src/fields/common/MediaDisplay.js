import { Column } from '../../components/Layout';
import { makeStyles } from '../../theme';

/** Holds a read-only media answer, at the distance from its label that a line of text has. */
const MediaDisplay = ({ children }) => (
  <Column gap="sm" style={useStyles().container}>
    {children}
  </Column>
);

const useStyles = makeStyles(({ spacing }) => ({
  container: { marginTop: spacing.xs },
}));

export default MediaDisplay;
