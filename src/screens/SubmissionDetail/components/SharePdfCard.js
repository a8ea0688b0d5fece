import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import useTemplateVersion from '../../../hooks/useTemplateVersion';
import usePdfAction from '../../../pdf/usePdfAction';
import { useTheme } from '../../../theme';
import { useLocalSubmission } from '../hooks/useSubmission';

const PdfCard = ({ submission }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirmSheet = useSheet();
  const version = useTemplateVersion(submission).currentData;
  const { icon, label, isBusy, onPress } = usePdfAction({
    submission,
    version,
    confirmSheet,
  });

  return (
    <Card>
      <ListRow
        aria-label={label}
        aria-busy={isBusy}
        icon={icon}
        title={label}
        subtitle={t('submission.pdf.offer')}
        trailing={
          isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : undefined
        }
        onPress={onPress}
      />
      <ConfirmSheet sheet={confirmSheet} />
    </Card>
  );
};

/** Offers the PDF of the record that was just submitted, unless it was rejected or withdrawn. */
const SharePdfCard = ({ submissionId }) => {
  const submission = useLocalSubmission(submissionId);
  const isOffered =
    submission &&
    submission.failureKind !== 'rejected' &&
    submission.operation !== 'deleteSubmission';

  return isOffered ? <PdfCard submission={submission} /> : null;
};

export default SharePdfCard;
