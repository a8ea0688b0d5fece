import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectOrganisation } from '../../store/sessionSlice';
import { makeStyles } from '../../theme';
import BrandThemeProvider from '../../theme/BrandThemeProvider';
import IconButton from '../IconButton';
import { Column, Row } from '../Layout';
import Text from '../Text';
import FullScreenModal from './FullScreenModal';

/** The frame of the camera and the viewers. `action` holds the props of the IconButton on the right. */
const DarkModal = ({ title, subtitle, action, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const organisation = useSelector(selectOrganisation);

  return (
    <BrandThemeProvider brand={organisation} mode="dark">
      <StatusBar barStyle="light-content" />
      <FullScreenModal label={title} onClose={onClose}>
        <Column
          fill
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <Row style={styles.header}>
            <IconButton
              icon="close"
              color="text"
              label={t('common.close')}
              onPress={onClose}
            />
            <Column fill align="center">
              <Text
                role="heading"
                variant="header"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text
                  aria-live="polite"
                  variant="caption"
                  color="textMuted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                >
                  {subtitle}
                </Text>
              )}
            </Column>
            <View style={styles.action}>
              {action && <IconButton color="text" {...action} />}
            </View>
          </Row>
          {children}
        </Column>
      </FullScreenModal>
    </BrandThemeProvider>
  );
};

const useStyles = makeStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  action: { width: sizes.touchTarget },
}));

export default DarkModal;
