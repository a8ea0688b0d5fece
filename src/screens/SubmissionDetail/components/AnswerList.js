import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import List from '../../../components/screen/List';
import SectionHeading from '../../../components/SectionHeading';
import Tag from '../../../components/Tag';
import { formatNumber } from '../../../i18n/format';
import { buildAnswerItems } from '../answerItems';
import AnswerCard from './AnswerCard';

const AnswerList = ({ submission, version, header }) => {
  const { t } = useTranslation();
  const items = useMemo(
    () => buildAnswerItems(version.fields, submission),
    [version, submission],
  );

  const renderItem = item => {
    if (item.kind === 'card') {
      return <AnswerCard key={item.id} card={item} submission={submission} />;
    }
    const scoreTag = item.score !== null && (
      <Tag
        tone="accent"
        label={t('submission.score', { score: formatNumber(item.score) })}
      />
    );
    return <SectionHeading title={item.title} trailing={scoreTag} />;
  };

  return (
    <List
      items={items}
      renderItem={renderItem}
      getItemType={item => item.kind}
      header={header}
    />
  );
};

export default AnswerList;
