import AppError from '../domain/AppError';
import { getDay } from '../domain/days';
import { REPORT_CONTENT_TYPES } from '../domain/reports';
import i18next from '../i18n';
import { selectLogo } from '../store/selectors/branding';
import { selectOrganisation, selectUser } from '../store/sessionSlice';
import { shareServerFile } from '../sync/sharing';
import { createUserThunk } from '../sync/userScope';
import { FONT_FACES, PAGE } from './stylesheet';
import { buildSubmissionHtml } from './submissionHtml';
import { consumeTemporaryFile } from './temporaryFiles';

const UNREACHABLE_CODES = ['offline', 'network_error', 'unexpected_response'];

const describeFile = ({ title, createdAt }) => ({
  fileName: i18next.t('reports.submissionFileName', {
    title,
    day: getDay(createdAt),
  }),
  contentType: REPORT_CONTENT_TYPES.pdf,
});

/** Resolves to false if the server lacks this revision or cannot be reached. A refusal rejects. */
export const shareServerPdf = submission => async dispatch => {
  if (submission.status !== 'synced') {
    return false;
  }

  const url = `/submissions/${submission.id}/pdf`;
  try {
    await dispatch(shareServerFile({ url, ...describeFile(submission) }));
    return true;
  } catch (error) {
    if (UNREACHABLE_CODES.includes(error.code)) {
      return false;
    }
    throw error;
  }
};

const readFonts = pdf =>
  Promise.all(
    FONT_FACES.map(async ({ family, weight }) => ({
      weight,
      base64: await pdf.readFont(family),
    })),
  );

/** Creates the PDF on the phone. `pictureUris` comes from loadPictures. */
export const shareLocalPdf = createUserThunk(
  async (scope, { submission, version, pictureUris }) => {
    const { pdf, sharing } = scope.device;
    const state = scope.getState();
    const organisation = selectOrganisation(state);
    const html = buildSubmissionHtml({
      submission,
      version,
      authorName: submission.authorName ?? selectUser(state).displayName,
      organisation,
      logo: selectLogo(state, organisation.id),
      pictureUris,
      fonts: await readFonts(pdf),
      usesPageRule: pdf.usesPageRule,
    });

    const pdfUri = await pdf.printHtml(html, PAGE).catch(cause => {
      throw new AppError('pdf_failed', cause.message, { cause });
    });
    await consumeTemporaryFile(scope, pdfUri, uri =>
      sharing.shareFile({ uri, ...describeFile(submission) }),
    );
  },
);
