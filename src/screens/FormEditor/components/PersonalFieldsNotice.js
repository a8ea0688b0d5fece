import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import { listNewlyPersonalFields } from '../../../domain/formEditor/content';
import { formatPair } from '../../../i18n/format';
import { formatPeriod, getFieldLabel } from '../descriptions';

/** What publishing `content` does to the earlier answers of fields that become personal. */
const PersonalFieldsNotice = ({ publishedVersion, content }) => {
  const { t } = useTranslation();
  const fields = listNewlyPersonalFields(publishedVersion, content);
  if (fields.length === 0) {
    return null;
  }

  const names = fields
    .map(field =>
      t('formEditor.publish.quotedName', { name: getFieldLabel(field) }),
    )
    .reduce(formatPair);
  const message =
    content.retentionDays === null
      ? t('formEditor.publish.personal', { names })
      : t('formEditor.publish.personalWithRetention', {
          names,
          period: formatPeriod(content.retentionDays),
        });

  return <Notice tone="warning" icon="shield-lock-outline" message={message} />;
};

export default PersonalFieldsNotice;
