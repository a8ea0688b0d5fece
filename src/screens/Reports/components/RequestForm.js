import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import BottomBar from '../../../components/screen/BottomBar';
import ScrollContent from '../../../components/screen/ScrollContent';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useSheet from '../../../components/sheets/useSheet';
import { showErrorToast, showToast } from '../../../components/Toast';
import { getInitialRange, isSizeRefusal } from '../../../domain/reports';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useOrganisationToday from '../../../hooks/useOrganisationToday';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { ROUTES } from '../../../navigation/routes';
import { selectIsOnline } from '../../../store/connectivitySlice';
import { useCreateReportMutation } from '../../../store/endpoints/reports';
import RangeInput from './RangeInput';
import RecordCountHeading from './RecordCountHeading';
import { FileInputs, TemplateInput } from './ReportInputs';
import VisibilityNotice from './VisibilityNotice';

const RequestForm = ({ templates, templateId, from, to, hasOtherFilters }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const today = useOrganisationToday();
  const [createReport] = useCreateReportMutation();
  const refusalSheet = useSheet();
  const template =
    templates.find(({ id }) => id === templateId) ?? templates[0];
  const form = useForm({
    defaultValues: {
      templateId: template.id,
      range: getInitialRange({ from, to }, today),
      format: 'pdf',
      layoutId: null,
    },
  });

  const requestReport = async overrides => {
    if (!isOnline) {
      showErrorToast('offline');
      return;
    }
    const { range, ...options } = form.getValues();
    await createReport({ ...options, ...range, ...overrides }).unwrap();
    showToast(t('reports.request.requested'));
    // A request from Records also leads to the job list.
    navigation.popTo(ROUTES.reports);
  };
  const showRefusal = ({ code }) => {
    if (!isSizeRefusal(code)) {
      showErrorToast(code);
      return;
    }
    refusalSheet.open({
      title: t('reports.request.tooLarge'),
      message: getErrorMessage(code),
      variant: 'primary',
      confirmLabel: t('reports.request.useSpreadsheet'),
      cancelLabel: t('reports.request.changeDates'),
      onConfirm: () => submitRequest({ format: 'xlsx' }),
    });
  };
  const [submitRequest, isSubmitting] = useAsyncAction(requestReport, {
    onError: showRefusal,
  });

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <VisibilityNotice />
        {hasOtherFilters && (
          <Notice message={t('reports.request.otherFilters')} />
        )}
        <RecordCountHeading />
        <Card gap="lg" padding="lg">
          <TemplateInput
            templates={templates}
            onChange={() => form.setValue('layoutId', null)}
          />
          <RangeInput />
        </Card>
        <FileInputs />
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('reports.request.submit')}
          isBusy={isSubmitting}
          onPress={submitRequest}
        />
      </BottomBar>
      <ConfirmSheet sheet={refusalSheet} />
    </FormProvider>
  );
};

export default RequestForm;
