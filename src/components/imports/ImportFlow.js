import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Card from '../Card';
import BottomBar from '../screen/BottomBar';
import OfflineBanner from '../screen/OfflineBanner';
import ScrollContent from '../screen/ScrollContent';
import EmptyState from '../states/EmptyState';
import Skeleton from '../states/Skeleton';
import ImportCounts, { countChanges } from './ImportCounts';
import ImportGuide from './ImportGuide';
import { formatCount } from './importMessages';
import ImportPreview from './ImportPreview';
import useImportFlow from './useImportFlow';

const ImportOutcome = ({ result }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="success"
          title={t('imports.doneTitle')}
          message={formatCount('imports.doneMessage', countChanges(result))}
        />
        <Card>
          <ImportCounts result={result} />
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    </>
  );
};

/**
 * The content of an import screen: pick a CSV or XLSX file, preview it, confirm.
 *
 * - `url`: the import route. Its preview is at `${url}/preview`.
 * - `columns`: `{ key, label, example, isRequired }` for each column that the route reads.
 * - `description` (optional): what else the user should know about this import.
 * - `onImported()` (optional) runs after the import and a refresh of the cached resources.
 */
const ImportFlow = ({ url, columns, description, onImported }) => {
  const { t } = useTranslation();
  const { selection, result, pickFile, isChecking, importFile, isImporting } =
    useImportFlow({ url, onImported });
  const { fileName, preview, error } = selection ?? {};
  const canImport = preview?.errorCount === 0 && countChanges(preview) > 0;

  if (result) {
    return <ImportOutcome result={result} />;
  }
  return (
    <>
      <OfflineBanner message={t('imports.offline')} />
      {(!selection || error) && (
        <ImportGuide
          columns={columns}
          description={description}
          error={error}
        />
      )}
      {selection && !preview && !error && <Skeleton />}
      {preview && (
        <ImportPreview
          fileName={fileName}
          preview={preview}
          columns={columns}
        />
      )}
      <BottomBar>
        {!isImporting && (
          <Button
            variant={canImport ? 'outline' : 'primary'}
            icon={canImport ? undefined : 'folder-open-outline'}
            label={t(canImport ? 'imports.changeFile' : 'imports.chooseFile')}
            isBusy={isChecking}
            onPress={pickFile}
          />
        )}
        {canImport && (
          <Button
            label={formatCount('imports.confirm', countChanges(preview))}
            isBusy={isImporting}
            onPress={importFile}
          />
        )}
      </BottomBar>
    </>
  );
};

export default ImportFlow;
