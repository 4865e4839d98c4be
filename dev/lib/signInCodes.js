/** Emailed codes are kept as one file per recipient, so that test workers in other processes can read them. */
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { waitUntil } from './waitUntil';

function getCodePath(codeDirectory, email) {
  return path.join(codeDirectory, encodeURIComponent(email.toLowerCase()));
}

/** Stores the code of an SMTP sink message. Does nothing for a message without one. */
export async function saveSignInCode(codeDirectory, { recipient, code }) {
  if (code) {
    await mkdir(codeDirectory, { recursive: true });
    await writeFile(getCodePath(codeDirectory, recipient), code);
  }
}

export function discardSignInCode(codeDirectory, email) {
  return rm(getCodePath(codeDirectory, email), { force: true });
}

/** Waits for a code sent to `email` and removes it, so that the next call waits for a new one. */
export async function takeSignInCode(codeDirectory, email) {
  const codePath = getCodePath(codeDirectory, email);
  const code = await waitUntil(
    `a sign-in code arrives for ${email}`,
    () => existsSync(codePath) && readFile(codePath, 'utf8'),
  );
  await discardSignInCode(codeDirectory, email);
  return code;
}
