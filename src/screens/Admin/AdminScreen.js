import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DividedCard from '../../components/DividedCard';
import ListRow from '../../components/ListRow';
import OfflineBanner from '../../components/screen/OfflineBanner';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import SectionHeading from '../../components/SectionHeading';
import SetupChecklist from '../../components/SetupChecklist';
import ErrorState from '../../components/states/ErrorState';
import { useMenuLabel } from '../../hooks/useMenu';
import { selectUser } from '../../store/sessionSlice';
import { getPermittedSections } from './adminSections';
import OrganisationCard from './components/OrganisationCard';

const AdminScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const title = useMenuLabel('admin');
  const sections = getPermittedSections(useSelector(selectUser));

  if (sections.length === 0) {
    return (
      <Screen title={title}>
        <ErrorState errorCode="missing_right" />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <OfflineBanner message={t('admin.offline')} />
      <ScrollContent>
        <OrganisationCard />
        <SetupChecklist />
        {sections.map(section => (
          <Fragment key={section.key}>
            <SectionHeading title={t(`admin.sections.${section.key}`)} />
            <DividedCard>
              {section.links.map(({ key, icon, route }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(`admin.links.${key}`)}
                  subtitle={t(`admin.links.${key}Hint`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </DividedCard>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default AdminScreen;
