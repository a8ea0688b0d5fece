import { useTranslation } from 'react-i18next';
import { RIGHTS } from '../../domain/rights';
import { Row } from '../Layout';
import Tag from '../Tag';

const listTags = ({ t, rights, maxCount }) => {
  if (rights.length === 0) {
    return [{ label: t('people.noRights') }];
  }
  if (rights.length === RIGHTS.length) {
    return [
      {
        label: t('people.allRights'),
        icon: 'shield-check-outline',
        tone: 'accent',
      },
    ];
  }

  // The later rights are the stronger ones, so a shortened list keeps those.
  const tags = rights.slice(-maxCount).map(right => ({
    label: t(`people.rights.${right}.label`),
    tone: 'accent',
  }));
  const hiddenCount = rights.length - tags.length;
  return hiddenCount > 0
    ? [...tags, { label: t('people.moreCount', { count: hiddenCount }) }]
    : tags;
};

const RightTags = ({ rights, maxCount = RIGHTS.length }) => {
  const { t } = useTranslation();

  return (
    <Row wrap gap="xs">
      {listTags({ t, rights, maxCount }).map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
};

export default RightTags;
