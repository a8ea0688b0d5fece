import { parsePhone } from './forms/fieldRules/text';
import { sanitizeText } from './text';

export const MAX_NAME_LENGTH = 120;

/** Whether `text` is empty or passes the rule of a form's phone field. */
export const isOptionalPhoneNumber = text => {
  const phone = sanitizeText(text);
  try {
    return phone === '' || Boolean(parsePhone(phone, {}));
  } catch {
    return false;
  }
};

export const getUserStatus = user => {
  if (!user.active) {
    return 'deactivated';
  }
  return user.lastSignedInAt ? 'active' : 'invited';
};

const subtractIds = (ids, excludedIds) => {
  const excluded = new Set(excludedIds);
  return ids.filter(id => !excluded.has(id));
};

export const getMemberChanges = (previousIds, nextIds) => ({
  addedMemberIds: subtractIds(nextIds, previousIds),
  removedMemberIds: subtractIds(previousIds, nextIds),
});
