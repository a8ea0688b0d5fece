import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RIGHTS, RIGHTS_BY_CATEGORY } from '../../domain/rights';
import SectionHeading from '../SectionHeading';
import Text from '../Text';
import CheckboxCard from './CheckboxCard';

/** Edits a form's `rights`, by category and in plain words. */
const RightsPicker = ({ control, availableRights = RIGHTS }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'rights' });

  return Object.entries(RIGHTS_BY_CATEGORY).map(([category, allRights]) => {
    const rights = allRights.filter(right => availableRights.includes(right));
    const selectedCount = rights.filter(right =>
      field.value.includes(right),
    ).length;

    return (
      rights.length > 0 && (
        <Fragment key={category}>
          <SectionHeading
            title={t(`people.rightCategories.${category}`)}
            trailing={
              <Text variant="caption" color="textMuted">
                {t('people.selectedCount', {
                  selectedCount,
                  total: rights.length,
                })}
              </Text>
            }
          />
          <CheckboxCard
            options={rights.map(right => ({
              id: right,
              label: t(`people.rights.${right}.label`),
              hint: t(`people.rights.${right}.hint`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        </Fragment>
      )
    );
  });
};

export default RightsPicker;
