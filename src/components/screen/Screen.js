import { View } from 'react-native';
import { makeStyles } from '../../theme';
import Header from './Header';

/** A page with the brand header. It takes Header's props. */
const Screen = ({ children, ...headerProps }) => {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

export default Screen;
