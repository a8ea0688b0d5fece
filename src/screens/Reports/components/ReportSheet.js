import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/sheets/Sheet';
import {
  getReportState,
  isReportUnfinished,
  isSizeRefusal,
} from '../../../domain/reports';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useRetryReportMutation } from '../../../store/endpoints/reports';
import useReportFile from '../hooks/useReportFile';
import ReportFacts from './ReportFacts';

const StateNotice = ({ report }) => {
  const { t } = useTranslation();
  const state = getReportState(report);

  if (isReportUnfinished(report)) {
    return (
      <Notice icon="clock-outline" message={t('reports.stateHints.pending')} />
    );
  }
  if (state === 'locked') {
    return (
      <Notice
        tone="warning"
        icon="lock-outline"
        message={t('reports.stateHints.locked')}
      />
    );
  }
  if (report.errorCode) {
    return (
      <Notice
        tone={state === 'removed' ? 'accent' : 'error'}
        message={getErrorMessage(report.errorCode)}
      />
    );
  }
  return null;
};

const ReportSheet = ({ sheet, report, onDelete }) => {
  const { t } = useTranslation();
  const [retryReport] = useRetryReportMutation();
  // A toast would appear behind the sheet.
  const [fileErrorCode, setFileErrorCode] = useState(null);
  const { openReport, isOpening, shareReport, isSharing } = useReportFile(
    report,
    {
      onError: error => setFileErrorCode(error.code ?? 'unknown'),
    },
  );
  const [closeAndRun] = useAsyncAction(async action => {
    await sheet.close();
    await action();
  });

  const runFileAction = action => {
    setFileErrorCode(null);
    action();
  };

  const footer = (
    <>
      {report.fileUrl && (
        <Row gap="sm">
          <Column fill>
            <Button
              variant="outline"
              icon="export-variant"
              label={t('reports.files.share')}
              isBusy={isSharing}
              onPress={() => runFileAction(shareReport)}
            />
          </Column>
          <Column fill>
            <Button
              icon="open-in-new"
              label={t('reports.files.open')}
              isBusy={isOpening}
              onPress={() => runFileAction(openReport)}
            />
          </Column>
        </Row>
      )}
      {report.status === 'failed' && !isSizeRefusal(report.errorCode) && (
        <Button
          icon="refresh"
          label={t(
            getReportState(report) === 'removed'
              ? 'reports.files.recreate'
              : 'common.retry',
          )}
          onPress={() => closeAndRun(() => retryReport(report.id).unwrap())}
        />
      )}
      <Button
        variant="outline"
        label={t('common.delete')}
        onPress={() => closeAndRun(onDelete)}
      />
    </>
  );

  return (
    <Sheet sheet={sheet} title={report.templateName} footer={footer}>
      {fileErrorCode && (
        <Notice tone="error" message={getErrorMessage(fileErrorCode)} />
      )}
      <StateNotice report={report} />
      <ReportFacts report={report} />
    </Sheet>
  );
};

export default ReportSheet;
