import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Button from '../../components/Button';
import { Row } from '../../components/Layout';
import { showToast } from '../../components/Toast';
import { makeStyles } from '../../theme';

/** An answer that opens the phone's dialler or mail app. */
const ContactLink = ({ icon, text, url }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const openUrl = () =>
    Linking.openURL(url).catch(() =>
      showToast(t('privacy.noContactApp'), { tone: 'warning' }),
    );

  return (
    <Row style={styles.row}>
      <Button
        role="link"
        variant="link"
        icon={icon}
        label={text}
        onPress={openUrl}
        style={styles.link}
      />
    </Row>
  );
};

// The negative margin keeps the answer's usual height around a full-size touch target.
const useStyles = makeStyles(({ spacing }) => ({
  row: { marginVertical: -spacing.md },
  link: { flexShrink: 1 },
}));

export default ContactLink;
