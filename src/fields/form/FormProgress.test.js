import { screen } from '@testing-library/react-native';
import { buildField } from '../../../dev/testing/builders';
import { openForm } from '../../../dev/testing/openForm';
import { enterText, pressElement } from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await openForm([
    buildField('entrance', 'section'),
    buildField('door', 'text'),
    buildField('sign', 'text'),
    buildField('aisles', 'section'),
    buildField('floor', 'text'),
    buildField('shelves', 'text'),
  ]);
  await enterText('door', 'Clean');
});

const getSectionIcon = title => screen.UNSAFE_getByProps({ title }).props.icon;

test('fills the bar by answered questions, also on the last section', async () => {
  await pressElement('Next');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test('marks a section with an unanswered optional question as started', async () => {
  await pressElement('Sections');

  expect(getSectionIcon('entrance')).toBe('circle-half-full');
});

test('marks a section as complete when all its questions are answered', async () => {
  await enterText('sign', 'Lit');

  await pressElement('Sections');

  expect(getSectionIcon('entrance')).toBe('check');
});
