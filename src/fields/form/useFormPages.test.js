import { screen } from '@testing-library/react-native';
import { buildField } from '../../../dev/testing/builders';
import { openForm } from '../../../dev/testing/openForm';
import { enterText } from '../../../dev/testing/renderApp';

const CONDITIONAL = {
  visibilityCondition: {
    match: 'all',
    rules: [{ fieldId: 'fault', operator: 'isAnswered' }],
  },
};

describe.each([
  [
    'a conditional section',
    [buildField('repair', 'section', CONDITIONAL), buildField('part', 'text')],
  ],
  [
    'a section whose only question is conditional',
    [buildField('repair', 'section'), buildField('part', 'text', CONDITIONAL)],
  ],
  [
    'a conditional repeating section without rows',
    [
      buildField('repair', 'section', { ...CONDITIONAL, isRepeating: true }),
      buildField('part', 'text'),
    ],
  ],
])('%s', (_, sectionFields) => {
  beforeEach(() => openForm([buildField('fault', 'text'), ...sectionFields]));

  test('has no page while the condition is unmet', () => {
    expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  });

  test('becomes a page when the condition is met', async () => {
    await enterText('fault', 'Door sticks');

    expect(screen.getByText('Section 1 of 2')).toBeOnTheScreen();
  });
});
