import { useTranslation } from 'react-i18next';
import CountRow from '../CountRow';

export const ACTION_TONES = {
  create: 'success',
  update: 'accent',
  keep: 'textMuted',
};

export const countChanges = ({ actionCounts }) =>
  actionCounts.create + actionCounts.update;

const ImportCounts = ({ result }) => {
  const { t } = useTranslation();

  return (
    <CountRow
      counts={Object.entries(ACTION_TONES).map(([action, tone]) => ({
        key: action,
        count: result.actionCounts[action],
        label: t(`imports.actions.${action}`),
        color: tone,
      }))}
    />
  );
};

export default ImportCounts;
