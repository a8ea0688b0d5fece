import { colord } from 'colord';
import { getChangedAttributes } from './objects';
import { sanitizeText } from './text';

export const MAX_ORGANISATION_NAME_LENGTH = 120;
export const MAX_MENU_LABEL_LENGTH = 30;
export const MAX_LOGO_BYTES = 15 * 1024 * 1024;

const HEX_COLOR_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Returns `#RRGGBB` for 3 or 6 hex digits in any case, with or without `#`, and otherwise null. */
export const parseHexColor = text => {
  const match = HEX_COLOR_PATTERN.exec(text.trim());
  return match && colord(`#${match[1]}`).toHex().toUpperCase();
};

/** Hiding Admin would remove the only route to the screen that shows it again. */
export const canHideMenuItem = item => item.key !== 'admin';

/** The editable values of `organisation`. `logo` is a Logo of the API, or null. */
export const buildBrandingDraft = (organisation, logo) => ({
  name: organisation.name,
  timeZone: organisation.timeZone,
  primaryColor: organisation.primaryColor,
  secondaryColor: organisation.secondaryColor,
  menu: organisation.menu,
  logo,
});

const buildUpdateBody = draft => ({
  name: sanitizeText(draft.name),
  timeZone: draft.timeZone,
  primaryColor: parseHexColor(draft.primaryColor),
  secondaryColor: parseHexColor(draft.secondaryColor),
  menu: draft.menu.map(({ key, label, icon, isHidden }, order) => ({
    key,
    label,
    icon,
    isHidden,
    order,
  })),
  logoBase64: draft.logo?.pngBase64 ?? null,
});

/** The changed attributes only, so that a save keeps another admin's changes to the others. */
export const getBrandingChanges = (savedDraft, draft) =>
  getChangedAttributes(buildUpdateBody(savedDraft), buildUpdateBody(draft));
