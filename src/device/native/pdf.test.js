import { generatePDF } from 'react-native-html-to-pdf';
import pdf from './pdf';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const printHtml = () =>
  pdf.printHtml('<p>Lift 2</p>', { width: 595, height: 842, margin: 46 });

beforeEach(() => {
  generatePDF
    .mockReset()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue({ filePath: '/tmp/second.pdf' });
});

test('rejects when the native conversion never settles', async () => {
  const results = Promise.allSettled([printHtml()]);

  await jest.runAllTimersAsync();

  expect(await results).toMatchObject([{ status: 'rejected' }]);
});

test('starts a second conversion only after the first has ended', async () => {
  const results = Promise.allSettled([printHtml(), printHtml()]);

  await jest.advanceTimersByTimeAsync(0);
  const initialCallCount = generatePDF.mock.calls.length;
  await jest.runAllTimersAsync();

  expect(initialCallCount).toBe(1);
  expect((await results)[1].value).toBe('file:///tmp/second.pdf');
});
