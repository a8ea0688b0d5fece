import i18next from './index';

/** Goes under a submission's title. It omits the form's name if that is the title. */
export const formatVersionSubtitle = ({
  title,
  templateName,
  templateVersion,
}) =>
  i18next.t(
    title === templateName
      ? 'submission.version'
      : 'submission.versionSubtitle',
    { name: templateName, version: templateVersion },
  );
