import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CountRow from '../../../components/CountRow';
import DividedCard from '../../../components/DividedCard';
import { Column, Row } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import OrganisationLogo from '../../../components/OrganisationLogo';
import Text from '../../../components/Text';
import { formatDate } from '../../../i18n/format';
import { selectOrganisationCounts } from '../../../store/selectors/organisationCounts';
import { selectOrganisation } from '../../../store/sessionSlice';
import { makeStyles } from '../../../theme';

const LICENCE_WARNING_DAYS = 30;

const OrganisationCard = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const organisation = useSelector(selectOrganisation);
  const countsByKey = useSelector(selectOrganisationCounts);
  const remainingDays = moment(organisation.licenceEnds).diff(moment(), 'days');

  return (
    <DividedCard>
      <Column gap="md" padding="lg">
        <Row wrap gap="md">
          <OrganisationLogo
            organisation={organisation}
            size={44}
            style={styles.logo}
          />
          <Column style={styles.details}>
            <Text variant="sectionTitle" maxFontSizeMultiplier={1.7}>
              {organisation.name}
            </Text>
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
      </Column>
      {countsByKey && (
        <CountRow
          counts={Object.entries(countsByKey).map(([key, count]) => ({
            key,
            count,
            label: t(`admin.counts.${key}`, { count }),
          }))}
        />
      )}
    </DividedCard>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  logo: { outlineColor: colors.border },
  // Wraps under a wide logo.
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));

export default OrganisationCard;
