import { makeStyles, useTheme } from '../theme';
import Button from './Button';
import { Column, Row } from './Layout';
import LineIcon from './LineIcon';
import Text from './Text';

const DEFAULT_ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message. `children` go under the text, and `action` holds the props of a link Button below them. */
const Notice = ({
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
  children,
}) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row
      gap="md"
      padding="md"
      align="flex-start"
      style={[
        styles.box,
        action && styles.boxWithAction,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <LineIcon variant="body" name={icon} size={22} color={tone} />
      <Column fill align="flex-start">
        <Text role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {message}
        </Text>
        {children}
        {action && <Button variant="link" {...action} />}
      </Column>
    </Row>
  );
};

const useStyles = makeStyles(({ radii }) => ({
  box: { borderRadius: radii.button },
  // The link's touch target already provides the bottom padding.
  boxWithAction: { paddingBottom: 0 },
}));

export default Notice;
