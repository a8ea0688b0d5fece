import { useSelector } from 'react-redux';
import Avatar from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import Text from '../../components/Text';
import { selectUser } from '../../store/sessionSlice';

// The row does not scroll, so any more height would be taken from the menu.
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const DrawerUser = () => {
  const { id, displayName, email } = useSelector(selectUser);

  return (
    <Row gap="md" padding="lg">
      <Avatar userId={id} name={displayName} />
      <Column fill>
        <Text variant="rowTitle" {...SINGLE_LINE_PROPS}>
          {displayName}
        </Text>
        <Text variant="caption" color="textMuted" {...SINGLE_LINE_PROPS}>
          {email}
        </Text>
      </Column>
    </Row>
  );
};

export default DrawerUser;
