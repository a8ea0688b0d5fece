import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import DividedCard from '../../../components/DividedCard';
import SectionHeading from '../../../components/SectionHeading';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import { ROUTES } from '../../../navigation/routes';
import { selectSyncedSubmissions } from '../../../store/selectors/submissions';

const VISIBLE_COUNT = 3;

const RecentSubmissions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submissions = useSelector(selectSyncedSubmissions).slice(
    0,
    VISIBLE_COUNT,
  );
  const openSyncedTab = () =>
    navigation.navigate(ROUTES.mySubmissions, { tab: 'synced' });

  return (
    submissions.length > 0 && (
      <View>
        <SectionHeading
          title={t('home.recent')}
          trailing={
            <Button
              variant="link"
              label={t('home.seeAll')}
              onPress={openSyncedTab}
            />
          }
        />
        <DividedCard>
          {submissions.map(submission => (
            <SubmissionRow key={submission.id} submission={submission} />
          ))}
        </DividedCard>
      </View>
    )
  );
};

export default RecentSubmissions;
