import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import { Column, Row } from '../../components/Layout';
import Notice from '../../components/Notice';
import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import SectionHeading from '../../components/SectionHeading';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { selectOrganisation } from '../../store/sessionSlice';

const TOPIC_ICONS = {
  location: 'map-marker-outline',
  media: 'camera-outline',
  answers: 'clipboard-text-outline',
  personalDetails: 'card-account-details-outline',
  account: 'account-outline',
};
const ASPECTS = ['what', 'when', 'who'];

const TopicCard = ({ topic }) => {
  const { t } = useTranslation();

  return (
    <Card gap="md" padding="lg">
      <Row gap="md">
        <IconBadge icon={TOPIC_ICONS[topic]} />
        <Column fill>
          <Text role="heading" variant="sectionTitle">
            {t(`profile.collection.topics.${topic}.title`)}
          </Text>
        </Column>
      </Row>
      {ASPECTS.map(aspect => (
        <Column key={aspect}>
          <Text variant="captionStrong" color="textMuted">
            {t(`profile.collection.aspects.${aspect}`)}
          </Text>
          <Text>{t(`profile.collection.topics.${topic}.${aspect}`)}</Text>
        </Column>
      ))}
    </Card>
  );
};

const DataCollectionScreen = () => {
  const { t } = useTranslation();
  const { name } = useSelector(selectOrganisation);
  const { permissions } = useDevice();

  return (
    <Screen title={t('profile.collection.title')}>
      <ScrollContent>
        <Notice
          tone="success"
          icon="shield-check-outline"
          message={t('profile.collection.introduction', { name })}
        />
        {Object.keys(TOPIC_ICONS).map(topic => (
          <TopicCard key={topic} topic={topic} />
        ))}
        <SectionHeading title={t('profile.collection.choicesTitle')} />
        <Card gap="md" padding="lg">
          <Text>{t('profile.collection.choices', { name })}</Text>
          <Button
            variant="outline"
            icon="cog-outline"
            label={t('common.openSettings')}
            onPress={permissions.openSettings}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default DataCollectionScreen;
