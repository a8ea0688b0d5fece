import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import { Row } from '../../../components/Layout';
import ListRow from '../../../components/ListRow';

const styles = StyleSheet.create({
  row: { flex: 1, paddingEnd: 0 },
});

/** An item of a screen that only reorders. Other props go to ListRow. */
const OrderCard = ({ dragHandle, ...rowProps }) => (
  <Card>
    <Row>
      <ListRow style={styles.row} {...rowProps} />
      {dragHandle}
    </Row>
  </Card>
);

export default OrderCard;
