import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DividedCard from '../../../components/DividedCard';
import IconBadge from '../../../components/IconBadge';
import { Column } from '../../../components/Layout';
import SectionHeading from '../../../components/SectionHeading';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import Text from '../../../components/Text';
import useHasRight from '../../../hooks/useHasRight';
import { ROUTES } from '../../../navigation/routes';
import { selectCacheEntry } from '../../../store/cachesSlice';
import { selectRecords } from '../../../store/queueSlice';
import { selectSyncedSubmissions } from '../../../store/selectors/submissions';

const VISIBLE_COUNT = 3;

const EmptyCard = () => {
  const { t } = useTranslation();

  return (
    <Card gap="md" padding="xl" align="center">
      <IconBadge icon="send-outline" size={64} />
      <Column gap="xs">
        <Text variant="rowTitle" align="center">
          {t('home.noRecent')}
        </Text>
        <Text color="textMuted" align="center">
          {t('home.noRecentHint')}
        </Text>
      </Column>
    </Card>
  );
};

const RecentSubmissions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canFillForms = useHasRight('fillForms');
  const isCached = useSelector(state =>
    Boolean(selectCacheEntry(state, 'submissions')),
  );
  const hasLocalRecords = useSelector(state => selectRecords(state).length > 0);
  const submissions = useSelector(selectSyncedSubmissions);
  const openSyncedTab = () =>
    navigation.navigate(ROUTES.mySubmissions, { tab: 'synced' });

  if (submissions.length === 0) {
    return isCached && canFillForms && !hasLocalRecords && <EmptyCard />;
  }
  return (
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
        {submissions.slice(0, VISIBLE_COUNT).map(submission => (
          <SubmissionRow key={submission.id} submission={submission} />
        ))}
      </DividedCard>
    </View>
  );
};

export default RecentSubmissions;
