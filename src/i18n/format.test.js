const { DateTimeFormat } = Intl;

/** The formatters are created on import, in the phone's locale. */
const importFormatters = locale => {
  jest.resetModules();
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((_, options) => new DateTimeFormat(locale, options));
  return require('./format');
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', '05:30', /^5:30\sAM$/],
  ['en-US', '17:30', /^5:30\sPM$/],
  ['en-GB', '05:30', /^05:30$/],
  ['en-GB', '17:30', /^17:30$/],
])('formats a time in %s: %s matches %s', (locale, time, expectedPattern) => {
  const { formatTime } = importFormatters(locale);

  expect(formatTime(`2027-03-01T${time}`)).toMatch(expectedPattern);
});

test.each([
  ['en-US', /^9\sAM$/],
  ['en-GB', /^09:00$/],
])('formats a whole hour in %s to match %s', (locale, expectedPattern) => {
  const { formatHour } = importFormatters(locale);

  expect(formatHour(9)).toMatch(expectedPattern);
});
