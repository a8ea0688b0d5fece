import Mustache from 'mustache';
import { listAnswerSections } from '../domain/forms/answerSections';
import { isAnswered } from '../domain/forms/layout';
import { calculateScore } from '../domain/forms/summary';
import i18next from '../i18n';
import { formatNumber } from '../i18n/format';
import { formatVersionSubtitle } from '../i18n/formatVersionSubtitle';
import { deriveColors } from '../theme/deriveColors';
import { buildSectionBlocks } from './answerBlocks';
import { formatFullTimestamp, joinDetails } from './formatting';
import { buildPageRule, buildStylesheet } from './stylesheet';
import { DOCUMENT_TEMPLATE, PARTIALS } from './template';

const describeEvent = (key, timestamp) =>
  timestamp && i18next.t(key, { time: formatFullTimestamp(timestamp) });

const formatScore = sections => {
  const questions = sections.flatMap(section => section.rows.flat());
  const score = calculateScore(questions.filter(isAnswered));
  return (
    score !== null &&
    i18next.t('submission.pdf.percentage', { score: formatNumber(score) })
  );
};

const listFooterLines = ({ status, consentedAt }) => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const creationKey =
    status === 'synced'
      ? 'submission.pdf.created'
      : 'submission.pdf.createdUnsent';

  return [
    describeEvent('submission.pdf.consented', consentedAt),
    joinDetails([
      describeEvent(creationKey, Date.now()),
      i18next.t('submission.pdf.timeZone', {
        name: timeZone.replaceAll('_', ' '),
      }),
    ]),
  ].filter(Boolean);
};

/**
 * A self-contained page for `device.pdf`. `pictureUris` maps a media id to a data URI, and a
 * picture without one is named as missing. `fonts` is for buildStylesheet.
 */
export const buildSubmissionHtml = ({
  submission,
  version,
  authorName,
  organisation,
  logo,
  pictureUris,
  fonts,
  usesPageRule,
}) => {
  const { title } = submission;
  const colors = deriveColors(organisation, 'light');
  const sections = listAnswerSections(version.fields, submission);
  const pageRule = usesPageRule ? buildPageRule({ colors, title }) : '';

  const view = {
    language: i18next.language,
    stylesheet: buildStylesheet({ colors, fonts }) + pageRule,
    logo,
    organisationName: organisation.name,
    title,
    subtitle: formatVersionSubtitle(submission),
    author: i18next.t('submission.pdf.author', { name: authorName }),
    createdAt: formatFullTimestamp(submission.createdAt),
    score: formatScore(sections),
    scoreLabel: i18next.t('submission.pdf.score'),
    deletionNote: describeEvent('submission.pdf.deleted', submission.deletedAt),
    blocks: sections.flatMap(section =>
      buildSectionBlocks(section, pictureUris),
    ),
    footerLines: listFooterLines(submission),
  };
  return Mustache.render(DOCUMENT_TEMPLATE, view, PARTIALS);
};
