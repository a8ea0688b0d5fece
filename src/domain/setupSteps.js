import { hasRight } from './rights';

/**
 * The steps that set up a new organisation and that `user` has the right for. The list is empty
 * once the required ones are complete.
 */
export const listSetupSteps = ({ user, isBranded, templates, directory }) => {
  const steps = [
    {
      key: 'branding',
      right: 'manageBranding',
      isRequired: false,
      isComplete: isBranded,
    },
    {
      key: 'template',
      right: 'buildForms',
      isRequired: true,
      isComplete: templates.some(template => template.version > 0),
    },
    {
      key: 'invitation',
      right: 'manageGroups',
      isRequired: true,
      isComplete: directory.filter(({ active }) => active).length > 1,
    },
  ].filter(step => hasRight(user, step.right));

  return steps.some(step => step.isRequired && !step.isComplete) ? steps : [];
};
