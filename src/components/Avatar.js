import { getInitials } from '../domain/text';
import IconBadge from './IconBadge';
import Text from './Text';

const getTextVariant = size => {
  if (size >= 56) {
    return 'sheetTitle';
  }
  return size >= 40 ? 'label' : 'tag';
};

const Avatar = ({ name, size = 44 }) => (
  <IconBadge size={size}>
    <Text
      aria-hidden
      variant={getTextVariant(size)}
      color="accent"
      allowFontScaling={false}
    >
      {getInitials(name)}
    </Text>
  </IconBadge>
);

export default Avatar;
