import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import IconButton from '../../components/IconButton';
import InputError from '../../components/inputs/InputError';
import { Column } from '../../components/Layout';
import SectionHeading from '../../components/SectionHeading';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useSheet from '../../components/sheets/useSheet';
import Text from '../../components/Text';
import { MAX_ROWS } from '../../domain/forms/fieldRules/section';
import { getAnswerErrorMessage } from '../answerErrorMessages';
import { useFormContext } from '../FormContext';
import { createRow } from './inputValues';
import QuestionList from './QuestionList';
import { useEvaluation } from './useAnswerForm';

/** A QuestionList for a repeating section, with controls to add and remove rows. */
const RepeatList = ({ paging, rejectionCodes }) => {
  const { t } = useTranslation();
  const { answerForm } = useFormContext();
  const { section } = paging.page;
  const rows = useFieldArray({
    control: answerForm.form.control,
    name: section.repeatId,
  });
  const errorCode = useEvaluation(
    answerForm,
    ({ errors }) => errors[section.repeatId],
  );
  const confirmSheet = useSheet();

  const confirmRemoval = rowIndex =>
    confirmSheet.open({
      title: t('formFill.removeRowTitle'),
      message: t('formFill.removeRowMessage'),
      confirmLabel: t('formFill.removeRowConfirm'),
      // An import writes to the path that its row had when it started.
      onConfirm: async () => {
        await answerForm.waitForImports();
        rows.remove(rowIndex);
      },
    });

  const renderRowHeader = ({ rowIndex }) => (
    <SectionHeading
      title={t('formFill.rowTitle', { number: rowIndex + 1 })}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('formFill.removeRow', { number: rowIndex + 1 })}
          onPress={() => confirmRemoval(rowIndex)}
        />
      }
    />
  );

  const renderAddButton = ({ rowCount, path }) => (
    <Column gap="sm">
      {rowCount === 0 && (
        <Card gap="sm" padding="xl" align="center">
          <IconBadge icon="playlist-plus" size={56} />
          <Text color="textMuted" align="center">
            {t('formFill.noRows')}
          </Text>
        </Card>
      )}
      <Button
        variant="outline"
        icon="plus"
        label={
          rowCount === 0 ? t('formFill.addFirstRow') : t('formFill.addRow')
        }
        disabled={rowCount >= MAX_ROWS}
        onPress={() => rows.append(createRow(section), { shouldFocus: false })}
      />
      {errorCode && paging.checkedPaths.has(path) && (
        <InputError
          message={getAnswerErrorMessage(errorCode, section.header)}
        />
      )}
    </Column>
  );

  return (
    <>
      <QuestionList
        paging={paging}
        rejectionCodes={rejectionCodes}
        renderRowItem={item =>
          item.kind === 'rowHeader'
            ? renderRowHeader(item)
            : renderAddButton(item)
        }
      />
      <ConfirmSheet sheet={confirmSheet} />
    </>
  );
};

export default RepeatList;
