import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import OrganisationLogo from '../../../components/OrganisationLogo';
import Text from '../../../components/Text';
import { formatDate } from '../../../i18n/format';
import { selectOrganisation } from '../../../store/sessionSlice';
import { makeStyles } from '../../../theme';

const LICENCE_WARNING_DAYS = 30;

const OrganisationCard = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const organisation = useSelector(selectOrganisation);
  const remainingDays = moment(organisation.licenceEnds).diff(moment(), 'days');

  return (
    <Card gap="md" padding="lg">
      <Row wrap gap="md">
        <OrganisationLogo
          organisation={organisation}
          size={44}
          style={styles.logo}
        />
        <Column style={styles.details}>
          <Text variant="sectionTitle">{organisation.name}</Text>
          <Text variant="caption" color="textMuted">
            {t('settings.licenceEnds', {
              date: formatDate(organisation.licenceEnds),
            })}
          </Text>
        </Column>
      </Row>
      {remainingDays < LICENCE_WARNING_DAYS && (
        <Notice tone="warning" message={t('admin.licenceEndsSoon')} />
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  logo: { outlineColor: colors.border },
  // Wraps under a wide logo.
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));

export default OrganisationCard;
