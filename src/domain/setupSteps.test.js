import { RIGHTS } from './rights';
import { listSetupSteps } from './setupSteps';

const listIncompleteKeys = attributes =>
  listSetupSteps({
    user: { rights: RIGHTS },
    isBranded: false,
    templates: [],
    directory: [{ active: true }],
    ...attributes,
  })
    .filter(step => !step.isComplete)
    .map(step => step.key);

test('lists every step for a new organisation', () => {
  expect(listIncompleteKeys()).toEqual(['branding', 'template', 'invitation']);
});

test('does not count a template that was never published', () => {
  expect(listIncompleteKeys({ templates: [{ version: 0 }] })).toContain(
    'template',
  );
});

test('does not count a deactivated user as invited', () => {
  const directory = [{ active: true }, { active: false }];

  expect(listIncompleteKeys({ directory })).toContain('invitation');
});

test('lists only the steps that the user has the right for', () => {
  expect(listIncompleteKeys({ user: { rights: ['buildForms'] } })).toEqual([
    'template',
  ]);
});

test('lists no step when only branding is incomplete', () => {
  const keys = listIncompleteKeys({
    templates: [{ version: 1 }],
    directory: [{ active: true }, { active: true }],
  });

  expect(keys).toEqual([]);
});
