import path from 'node:path';
import type { Locator } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../dev/stack/service';
import type { Phone } from './Phone';

const HISTORY_TIMEOUT_MS = 120_000;

/** Returns the visible button whose name is `name`, or starts with it and a comma. */
export function getButton({ page }: Phone, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) });
}

export function getTextbox({ page }: Phone, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButtons(phone: Phone, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(phone, name).click();
}

export async function selectRadio({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).first().click();
}

export async function confirmDialog({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

export async function openPet(phone: Phone, petName: string): Promise<void> {
  await phone.openTab('Pets');
  await pressButtons(phone, petName);
}

export async function waitForHistory({ page }: Phone): Promise<void> {
  await page.waitForFunction(() => window.dosetail.client.store.getState().isHistoryComplete, null, {
    timeout: HISTORY_TIMEOUT_MS,
  });
}

export async function pickLibraryPhoto(phone: Phone): Promise<void> {
  const [fileChooser] = await Promise.all([phone.page.waitForEvent('filechooser'), pressButtons(phone, 'Library')]);
  await fileChooser.setFiles(path.join(REPOSITORY_DIRECTORY, 'assets', 'icon.png'));
  await getButton(phone, 'Remove photo').waitFor();
}

/** Fills a phase of the open taper editor. `phaseNumber` starts at 1. */
export async function fillPhase(
  { page }: Phone,
  phaseNumber: number,
  amount: string,
  length: string,
): Promise<Locator> {
  const phase = page.getByTestId(`phase-${phaseNumber}`);
  await phase.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await phase.getByRole('textbox', { name: 'Length' }).fill(length);
  return phase;
}
