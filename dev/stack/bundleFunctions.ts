import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { REPOSITORY_DIRECTORY, type Service } from './service';
import { getStackAddresses } from './stackAddresses';

export const SIGN_IN_CODE_SECRET = 'development-only-sign-in-code-secret';

function formatFunctionsEnvironment(): string {
  const { smtpUrl, relayUrl } = getStackAddresses();
  return [
    `SMTP_URL=${smtpUrl}`,
    'MAIL_FROM="Dosetail <sign-in@dosetail.test>"',
    `SIGN_IN_CODE_SECRET=${SIGN_IN_CODE_SECRET}`,
    'LOG_DOSE_MIN_INSTANCES=0',
    `DEV_RELAY_URL=${relayUrl}`,
  ].join('\n');
}

/** Writes `dev/functions/index.ts` to `outputDirectory` as a package that the Functions emulator loads. */
export async function bundleFunctions(outputDirectory: string, shouldWatch: boolean): Promise<Service> {
  const manifest = {
    main: 'index.js',
    engines: { node: process.versions.node.split('.')[0] },
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));
  // The emulator reads parameters from the first file and secrets from the second.
  await writeFile(path.join(outputDirectory, '.env.local'), formatFunctionsEnvironment());
  await writeFile(path.join(outputDirectory, '.secret.local'), formatFunctionsEnvironment());

  const bundler = await context({
    entryPoints: [path.join(REPOSITORY_DIRECTORY, 'dev/functions/index.ts')],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    external: [...Object.keys(manifest.dependencies), 'nodemailer'],
    logLevel: 'error',
  });
  try {
    await bundler.rebuild();
  } catch (error) {
    await bundler.dispose();
    throw error;
  }
  if (shouldWatch) await bundler.watch();
  return { stop: () => bundler.dispose() };
}
