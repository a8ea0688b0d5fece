import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import DividedCard from '../DividedCard';
import IconBadge from '../IconBadge';
import { Column } from '../Layout';
import ListRow from '../ListRow';
import Notice from '../Notice';
import ScrollContent from '../screen/ScrollContent';
import SectionHeading from '../SectionHeading';
import Tag from '../Tag';
import Text from '../Text';
import { getFileErrorMessage } from './importMessages';

/** What the file must contain and, with `error`, why the last one could not be read. */
const ImportGuide = ({ columns, description, error }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollContent>
      {error && (
        <Notice tone="error" message={getFileErrorMessage(error, columns)} />
      )}
      <Column gap="sm" align="center" style={styles.introduction}>
        <IconBadge icon="table-arrow-up" size={72} />
        <Text role="heading" variant="sheetTitle" align="center">
          {t('imports.guideTitle')}
        </Text>
        <Text color="textMuted" align="center">
          {t('imports.guideMessage')}
        </Text>
      </Column>
      <SectionHeading title={t('imports.columns')} />
      <DividedCard>
        {columns.map(({ key, label, example, isRequired }) => (
          <ListRow
            key={key}
            title={label}
            subtitle={t('imports.example', { example })}
            tag={
              <Tag
                tone={isRequired ? 'accent' : 'textMuted'}
                label={t(isRequired ? 'imports.required' : 'imports.optional')}
              />
            }
          />
        ))}
      </DividedCard>
      {Boolean(description) && <Notice message={description} />}
    </ScrollContent>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  introduction: { paddingVertical: spacing.sm },
}));

export default ImportGuide;
