import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/format';
import { Column, Row } from '../Layout';
import Text from '../Text';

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
    <Row gap="sm" padding="lg" align="flex-start">
      {Object.entries(ACTION_TONES).map(([action, tone]) => (
        <Column
          key={action}
          testID={`import-count-${action}`}
          accessible
          fill
          align="center"
        >
          <Text variant="pageTitle" color={tone} maxFontSizeMultiplier={1.2}>
            {formatNumber(result.actionCounts[action])}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {t(`imports.actions.${action}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
};

export default ImportCounts;
