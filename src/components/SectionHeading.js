import { makeStyles } from '../theme';
import { Row } from './Layout';
import Text from './Text';

const SectionHeading = ({ title, trailing }) => {
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.row}>
      <Text role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
};

const useStyles = makeStyles(() => ({
  row: { minHeight: 28 },
  title: { flex: 1 },
}));

export default SectionHeading;
