import { expect, test } from './support/fixtures';

test('the focus moves into an opened screen, and returns to the opening control', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  const opener = app.getControl(/^Help and FAQ/);
  await opener.press('Enter');
  await expect(page.locator(':focus')).toHaveText('Help and FAQ');
  await app.getControl('Back').press('Enter');

  await expect(opener).toBeFocused();
});

test('the controls of a hidden tab cannot take the focus', async ({ app, page }) => {
  await app.open();
  await app.getControl('Settings', 'tab').press('Space');
  await expect(app.getControl('Settings', 'heading')).toBeVisible();
  const hiddenButton = page.getByRole('button', {
    name: 'Add your first meter',
    includeHidden: true,
  });
  await hiddenButton.focus();

  await expect(hiddenButton).not.toBeFocused();
});

test('Escape closes a dialog and returns the focus to the opening control', async ({ app }) => {
  await app.open('/meters/arrange');
  await app.getControl('New group').press('Enter');
  await app.getField('Name').press('Escape');

  await expect(app.getControl('New group')).toBeFocused();
});

test('the browser’s Back button asks before it discards a half-filled form', async ({
  app,
  page,
}) => {
  // `page.goBack` would wait for the navigation, which the app cancels.
  const devTools = await page.context().newCDPSession(page);
  const pressBrowserBack = async () => {
    const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
    await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  };
  await app.open();
  await app.pressControl('Add your first meter');
  await app.getField('Name').pressSequentially('Cellar');

  await pressBrowserBack();
  await app.pressControl('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Cellar');
  await expect(page).toHaveURL(/meters\/new$/);

  await pressBrowserBack();
  await app.pressControl(/^Discard/);
  await expect(app.getControl('Add your first meter')).toBeVisible();
});
