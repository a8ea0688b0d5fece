import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { mergeContent } from '../../../domain/formEditor/merging';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { useEditor } from '../EditorContext';
import ChangeList from './ChangeList';

const OpenSheet = ({ sheet, onOverwrite, onCopy, onDiscard }) => {
  const { t } = useTranslation();
  const { template, content, resetDraft } = useEditor();
  const workingCopy = sheet.payload;
  const mergedContent = mergeContent({
    base: template,
    local: content,
    remote: workingCopy.template,
  });

  const [resolveConflict] = useAsyncAction(async applyResolution => {
    await sheet.close();
    await applyResolution(workingCopy);
  });

  const combineChanges = () => {
    resetDraft(workingCopy, mergedContent);
    showToast(t('formEditor.conflict.combined'));
  };

  const footer = (
    <>
      {mergedContent ? (
        <Button
          label={t('formEditor.conflict.combine')}
          onPress={() => resolveConflict(combineChanges)}
        />
      ) : (
        <Button
          label={t('formEditor.conflict.copy')}
          onPress={() => resolveConflict(onCopy)}
        />
      )}
      <Button
        variant="outline"
        label={t('formEditor.conflict.overwrite')}
        onPress={() => resolveConflict(onOverwrite)}
      />
      <Button
        variant="link"
        label={t('formEditor.conflict.discard')}
        onPress={() => resolveConflict(onDiscard)}
      />
    </>
  );

  return (
    <Sheet sheet={sheet} title={t('formEditor.conflict.title')} footer={footer}>
      <Text color="textMuted">
        {mergedContent
          ? t('formEditor.conflict.separateHint')
          : t('formEditor.conflict.overlapHint')}
      </Text>
      <ChangeList previous={template} next={workingCopy.template} />
    </Sheet>
  );
};

/** Open it with the server's newer working copy, which the callbacks receive. */
const ConflictSheet = props => props.sheet.isOpen && <OpenSheet {...props} />;

export default ConflictSheet;
