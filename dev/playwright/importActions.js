import { createScreenActions } from './screenActions';

const IMPORT_BUTTON_NAME = /^Import(ar)? \d/;

/** Stops the page's timers, and with them an import or export at its next batch. */
export async function pauseClock(page) {
  // pauseAt refuses a time that the page has already passed.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

/** Steps of the import screens, shared by browser tests and screenshots. */
export function createImportActions(page, translate) {
  const t = (key, values) => translate(`importExport:${key}`, values);
  const screenActions = createScreenActions(page, translate);
  const { pressButton } = screenActions;

  async function openFileChooser() {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton(t('file.choose')),
    ]);
    return fileChooser;
  }

  return {
    ...screenActions,
    t,
    openFileChooser,
    importButton: page.getByRole('button', { name: IMPORT_BUTTON_NAME }),
    goBack: () =>
      page
        .getByRole('button', { name: translate('components:back'), exact: true })
        .last()
        .click(),
    openKind: (kind) => pressButton(t(`kinds.${kind}.hint`)),
    startImport: () => pressButton(IMPORT_BUTTON_NAME),
    // The singular label is a prefix of the plural, so it matches any count.
    selectStatus: (status) =>
      page.getByRole('radio', { name: t(`statuses.${status}`, { count: 1 }) }).click(),
    confirmUndo: () => page.getByRole('button', { name: translate('undo'), exact: true }).click(),

    async openHub() {
      await page.getByRole('tab', { name: translate('tabs.more') }).click();
      await pressButton(t('hub.title'));
    },

    /** `content` is text or a Buffer. */
    async pickFile(name, content) {
      const fileChooser = await openFileChooser();
      await fileChooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
  };
}
