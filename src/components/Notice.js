import { makeStyles, useTheme } from '../theme';
import Icon from './Icon';
import { Column, Row } from './Layout';
import Text from './Text';

const DEFAULT_ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message. `children` go under the text, such as a link button. */
const Notice = ({
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  children,
}) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row
      gap="md"
      padding="md"
      align="flex-start"
      style={[styles.box, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={22} color={tone} />
      <Column fill align="flex-start">
        <Text role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
};

const useStyles = makeStyles(({ radii }) => ({
  box: { borderRadius: radii.button },
}));

export default Notice;
