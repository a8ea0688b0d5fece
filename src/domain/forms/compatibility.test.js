import cases from '../../../form-cases/compatibility.json';
import { findCompatibilityErrors } from './definition';

test.each(cases)('$name', ({ fields, publishedFields, expectedErrors }) => {
  expect(findCompatibilityErrors(fields, publishedFields)).toEqual(
    expectedErrors,
  );
});
