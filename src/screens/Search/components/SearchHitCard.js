import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as InlineText } from 'react-native';
import Card from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import SubmissionRow from '../../../components/submissions/SubmissionRow';
import SubmissionStatusTag from '../../../components/submissions/SubmissionStatusTag';
import Text from '../../../components/Text';
import { formatRelativeDay } from '../../../i18n/format';
import { makeStyles } from '../../../theme';
import { FONTS } from '../../../theme/tokens';

/** Goes inside a Text, whose size it inherits. */
const Segments = ({ segments }) => {
  const styles = useStyles();

  return segments.map(({ text, isMatch }, index) => (
    <InlineText
      key={index}
      testID={isMatch ? 'search-match' : undefined}
      style={isMatch && styles.match}
    >
      {text}
    </InlineText>
  ));
};

const SearchHitCard = ({ hit }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card>
      <SubmissionRow
        submission={hit}
        icon={undefined}
        title={<Segments segments={hit.titleSegments} />}
        subtitle={
          <>
            <Segments segments={hit.authorSegments} />
            {t('search.hitDetails', {
              form: hit.templateName,
              day: formatRelativeDay(hit.createdAt),
            })}
          </>
        }
      >
        {hit.excerpts.map(({ label, segments }, index) => (
          <Column key={index} style={[styles.detail, styles.excerpt]}>
            <Text variant="tag" color="textMuted" numberOfLines={1}>
              {label}
            </Text>
            <Text numberOfLines={4}>
              <Segments segments={segments} />
            </Text>
          </Column>
        ))}
        {hit.deletedAt && (
          <Row style={styles.detail}>
            <SubmissionStatusTag submission={hit} />
          </Row>
        )}
      </SubmissionRow>
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  match: {
    fontFamily: FONTS.bold,
    color: colors.accent,
    backgroundColor: colors.accentTint,
  },
  detail: { marginTop: spacing.sm },
  excerpt: {
    paddingStart: spacing.sm,
    borderStartWidth: 3,
    borderColor: colors.border,
  },
}));

export default memo(SearchHitCard);
