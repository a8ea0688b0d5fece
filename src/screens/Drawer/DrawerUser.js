import { useSelector } from 'react-redux';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { selectUser } from '../../store/sessionSlice';

// The row does not scroll, so any more height would be taken from the menu.
const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const DrawerUser = ({ onPress }) => {
  const { id, displayName, email } = useSelector(selectUser);

  return (
    <Touchable onPress={() => onPress()}>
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
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Touchable>
  );
};

export default DrawerUser;
