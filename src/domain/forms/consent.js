import { isAnswered } from './layout';

/** The key of the consent time among a draft's raw values. No field id starts with an underscore. */
export const CONSENT_PATH = '_consentedAt';

export const findConsentErrors = (layout, questions, consentedAt) => {
  const hasPersonalAnswer = questions.some(
    question => question.field.isPersonal && isAnswered(question),
  );
  return layout.consentNotice && hasPersonalAnswer && !consentedAt
    ? { [CONSENT_PATH]: 'consent_required' }
    : {};
};
