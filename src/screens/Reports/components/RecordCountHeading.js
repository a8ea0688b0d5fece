import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Row } from '../../../components/Layout';
import SectionHeading from '../../../components/SectionHeading';
import Tag from '../../../components/Tag';
import formatRecordCount from '../../../i18n/formatRecordCount';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { useCountViewRowsQuery } from '../../../store/endpoints/dataViews';

/** Says how many submissions the form's template and range select, so that an empty report is no surprise. */
const RecordCountHeading = () => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const [templateId, range] = useWatch({ name: ['templateId', 'range'] });
  // A report leaves out deleted submissions.
  const { currentData: count } = useCountViewRowsQuery(
    { templateId, ...range, status: 'synced' },
    { skip: !isOnline },
  );

  return (
    <SectionHeading
      title={t('reports.files.content')}
      trailing={
        <Row aria-live="polite">
          {count > 0 && <Tag tone="accent" label={formatRecordCount(count)} />}
          {count === 0 && (
            <Tag
              tone="warning"
              icon="alert-outline"
              label={t('reports.request.noRecords')}
            />
          )}
        </Row>
      }
    />
  );
};

export default RecordCountHeading;
