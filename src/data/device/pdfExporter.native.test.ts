import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { pdfExporter } from './pdfExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = { html: 'first', fileName: 'Miso.pdf', widthPoints: 595, heightPoints: 842, marginPoints: 36 };

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    const file = new File(Paths.cache, 'print-output.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('prints with the page size and margins of the request', async () => {
  await pdfExporter.sharePdf(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'first',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('shares the file under fileName, as a PDF', async () => {
  await pdfExporter.sharePdf(REQUEST);

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/Miso\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
});

it('replaces an earlier export of the same name', async () => {
  await pdfExporter.sharePdf(REQUEST);
  await pdfExporter.sharePdf({ ...REQUEST, html: 'second' });

  expect(await new File(Paths.cache, 'Miso.pdf').text()).toBe('second');
});
