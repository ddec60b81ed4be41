import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfExporter } from '../dependencies';

export const pdfExporter: PdfExporter = {
  async sharePdf({ html, fileName, widthPoints, heightPoints, marginPoints }) {
    const margins = { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints };
    const { uri } = await printToFileAsync({ html, width: widthPoints, height: heightPoints, margins });
    // expo-print names the file with a UUID, which the recipient would see.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
};
