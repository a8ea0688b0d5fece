import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Text from '../../../components/Text';
import useNow from '../../../hooks/useNow';
import { formatLongDay } from '../../../i18n/format';
import { selectUser } from '../../../store/sessionSlice';
import { makeStyles } from '../../../theme';

const getGreetingKey = hour => {
  if (hour < 12) {
    return 'home.morning';
  }
  return hour < 18 ? 'home.afternoon' : 'home.evening';
};

const Greeting = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = new Date(useNow());
  const [firstName] = useSelector(selectUser).displayName.split(' ');

  return (
    <View style={styles.greeting}>
      <Text color="onBrandMuted" maxFontSizeMultiplier={1.5}>
        {formatLongDay(now)}
      </Text>
      <Text
        variant="pageTitle"
        color="onBrand"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {t(getGreetingKey(now.getHours()), { name: firstName })}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  greeting: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));

export default Greeting;
