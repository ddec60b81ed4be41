import { execFileSync } from 'node:child_process';
import type { Browser } from '@playwright/test';

/** Prints `html` to a PDF at its own page size, and returns each page's text with one space between words. */
export async function readPdfPages(browser: Browser, html: string): Promise<string[]> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/[^\S\n]+/g, ' ').replace(/\s*\n\s*/g, '\n'));
}
