import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import BottomBar from '../../components/screen/BottomBar';
import useAsyncAction from '../../hooks/useAsyncAction';
import { makeStyles } from '../../theme';

/** Previous, Save draft, and Next or Submit. `onSubmit` is called only for a valid form. */
const FormActionBar = ({ paging, onSaveDraft, onSubmit, isSubmitting }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  // Both actions close the form, which would drop files that are still being imported.
  const [saveDraft] = useAsyncAction(async () => {
    await paging.waitForImports();
    await onSaveDraft();
  });
  const [submitForm, isChecking] = useAsyncAction(async () => {
    await paging.waitForImports();
    if (paging.validateAllPages()) {
      await onSubmit();
    }
  });

  const previousButton = paging.pageIndex > 0 && (
    <IconButton
      icon="arrow-left"
      color="accent"
      label={t('formFill.previous')}
      onPress={() => paging.goToPage(paging.pageIndex - 1)}
      style={styles.previous}
    />
  );

  return (
    <BottomBar leading={previousButton}>
      {onSaveDraft && (
        <Button
          variant="outline"
          label={t('formFill.saveDraft')}
          onPress={saveDraft}
          style={styles.compact}
        />
      )}
      {paging.isLastPage ? (
        <Button
          icon="send"
          label={t('formFill.submit')}
          isBusy={isChecking || isSubmitting}
          onPress={submitForm}
          style={styles.compact}
        />
      ) : (
        <Button
          trailingIcon="arrow-right"
          label={t('formFill.next')}
          onPress={paging.goToNextPage}
        />
      )}
    </BottomBar>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  previous: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.border,
  },
  compact: { paddingHorizontal: spacing.md },
}));

export default FormActionBar;
