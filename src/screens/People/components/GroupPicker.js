import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import CheckboxCard from '../../../components/people/CheckboxCard';
import RightTags from '../../../components/people/RightTags';
import SectionHeading from '../../../components/SectionHeading';
import Text from '../../../components/Text';
import { combineGroupRights } from '../../../domain/rights';

/** Edits a form's `groupIds`, and shows the rights that they add up to. */
const GroupPicker = ({ control, groups }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'groupIds' });
  const selectedGroups = groups.filter(group => field.value.includes(group.id));

  return (
    <>
      <SectionHeading title={t('people.user.groups')} />
      <CheckboxCard
        options={groups.map(group => ({
          id: group.id,
          label: group.name,
          hint: t('people.groups.memberCount', { count: group.memberCount }),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {selectedGroups.length === 0 ? (
        <Notice tone="warning" message={t('people.user.noGroups')} />
      ) : (
        <Card gap="sm" padding="lg">
          <Text variant="label">{t('people.user.rights')}</Text>
          <RightTags rights={combineGroupRights(selectedGroups)} />
        </Card>
      )}
    </>
  );
};

export default GroupPicker;
