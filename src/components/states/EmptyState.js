import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import Button from '../Button';
import Icon from '../Icon';
import { Column } from '../Layout';
import Text from '../Text';

/** A picture, one sentence and the next action. `action` holds a Button's props. */
const EmptyState = ({ icon, tone = 'accent', title, message, action }) => {
  const styles = useStyles();
  const toneFill = { backgroundColor: useTheme().colors[tone] };

  return (
    <Column gap="xl" padding="xl" style={styles.container}>
      <View style={styles.picture}>
        <View style={[styles.circle, styles.outerCircle, toneFill]} />
        <View style={[styles.circle, styles.innerCircle, toneFill]} />
        <Icon name={icon} size={52} color={tone} />
      </View>
      <Column gap="sm">
        <Text role="heading" variant="sheetTitle" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
};

const useStyles = makeStyles(({ radii }) => ({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    marginTop: '8%',
  },
  picture: {
    width: 144,
    height: 144,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', borderRadius: radii.round },
  outerCircle: { width: 144, height: 144, opacity: 0.06 },
  innerCircle: { width: 100, height: 100, opacity: 0.13 },
}));

export default EmptyState;
