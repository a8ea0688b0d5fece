import { createField } from '../../../domain/formEditor/fieldDefaults';
import i18next from '../../../i18n';
import { OPTION_SCORES, TEMPLATE_PRESETS } from './definitions';

export { TEMPLATE_PRESETS };

const getText = (key, options) =>
  i18next.t(`templatePresets.${key}`, { defaultValue: '', ...options });

const buildOptions = optionSet =>
  Object.entries(getText(`options.${optionSet}`, { returnObjects: true })).map(
    ([id, label]) => ({
      id,
      label,
      score: OPTION_SCORES[optionSet]?.[id] ?? null,
    }),
  );

/** The content of a new template, in the user's language. */
export const buildPresetContent = key => ({
  name: getText(`${key}.name`),
  consentNotice: getText(`${key}.consentNotice`),
  fields: TEMPLATE_PRESETS[key].fields.map(
    ([id, type, { optionSet, ...attributes } = {}]) =>
      createField(type, {
        id,
        label: getText(`${key}.labels.${id}`),
        hint: getText(`${key}.hints.${id}`),
        ...(optionSet && { options: buildOptions(optionSet) }),
        ...attributes,
      }),
  ),
});
