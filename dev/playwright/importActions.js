/** Steps of the import screens, shared by browser tests and screenshots. */
export function createImportActions(page, translate) {
  const t = (key, values) => translate(`importExport:${key}`, values);
  const pressButton = (name) => page.getByRole('button', { name }).last().click();

  return {
    t,
    pressButton,
    goBack: () =>
      page
        .getByRole('button', { name: translate('components:back'), exact: true })
        .last()
        .click(),
    openKind: (kind) => pressButton(t(`kinds.${kind}.hint`)),
    startImport: () => pressButton(/^Import(ar)? \d/),

    async openHub() {
      await page.getByRole('tab', { name: translate('tabs.more') }).click();
      await pressButton(t('hub.title'));
    },

    /** `content` is text or a Buffer. */
    async pickFile(name, content) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(t('file.choose')),
      ]);
      await fileChooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
  };
}
