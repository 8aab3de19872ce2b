const UNCLEAR_FILE =
  'Date,Weight,Note\n02/03/2026,81.5,After a run\n04/03/2026,80.25,\n05/03/2026,815,\n06/03/2026,,';

async function firstRun(app, stop) {
  await app.openDemo('entries=0&health=partial');
  await stop('welcome');
  await app.press('I understand');
  await app.press('Continue');
  await stop('height-missing', 'Type your height or slide the ruler.');
  await app.field('Height').fill('175');
  await app.choose('Imperial');
  await stop('height-imperial');
  await app.press('Continue');
  await stop('health-step');
  await app.press('Skip');
  await stop('today-empty', 'Log your first weight.');
  await app.tab('Progress');
  await stop('progress-empty', 'Not enough data for this period.');
  await app.press('Summary page');
  await stop('summary-empty', 'No entries in this period');
  await app.press('Back$');
  await app.choose('Steps');
  await stop('progress-not-connected', 'Not connected');
  await app.tab('History');
  await stop('history-empty', 'No entries yet.');
  await app.log({ Waist: '34' });
  await app.tab('Today');
  await stop('today-waist', 'Waist-to-height ratio');
  await app.tab('Settings');
  await app.pickFile('Date,Steps\n2026-03-02,8000');
  await stop('import-refused', 'This file cannot be imported');
  await app.pickFile(UNCLEAR_FILE, 'Choose another file');
  await stop('import-questions', 'How are the dates written?');
  await app.choose('kg');
  await app.choose('Day first');
  await app.text(/ · 815$/).scrollIntoViewIfNeeded();
  await stop('import-preview');
  await app.press('Weight unit');
  await stop('import-read-as', 'lb');
  await app.press('Import 2 entries');
  await app.tab('Settings');
  await app.press('Connect health data');
  await app.press('Manage health data');
  await stop('manage-dialog', 'Change what is shared');
  await app.answer('Cancel');
  await app.tab('Today');
  await app.text('Not shared – enable in Settings').evaluate((text) => text.scrollIntoView());
  await stop('today-partial');
  for (const [scenario, text] of [
    ['empty', 'Check sharing'],
    ['error', 'Unavailable right now'],
    ['outdated', 'Needs installing or updating'],
    ['slow', 'Steps'],
  ]) {
    await app.openDemo(`health=${scenario}`);
    await stop(`today-health-${scenario}`, text);
  }
}

async function everyday(app, stop) {
  await app.openDemo();
  await stop('today', /^8.000$/);
  await app.press('Goal');
  await app.field('Goal weight').fill('80');
  await stop('goal', 'Trend now');
  await app.press('Cancel');
  await app.answer('Discard');
  await app.press('About BMI');
  await stop('about-bmi', 'The bands are for adults');
  await app.press('Back$');
  await app.press('Add measurement');
  await stop('editor-new', 'Save');
  await app.field('Weight').fill('74.1');
  await stop('editor');
  await app.field('Weight').fill('47.1');
  await app.press('Save');
  await stop('jump-dialog', 'Save anyway');
  await app.answer('Cancel');
  await app.field('Weight').fill('10');
  await app.field('Waist').fill('8o');
  await app.press('Save');
  await stop('editor-errors', 'Waist must be a number.');
  await app.press('Cancel');
  await stop('discard-dialog', 'Discard');
  await app.answer('Discard');
  await app.tab('Progress');
  for (const metric of ['Weight', 'BMI', 'Waist', 'Steps', 'Resting HR']) {
    await app.radio(`${metric}$`).last().click();
    await app.chart(metric).waitFor();
    await stop(`progress-${metric.toLowerCase().replace(' ', '-')}`);
  }
  await app.choose('Weight');
  await app.press('Earlier');
  await app.text('Back to today').waitFor();
  await app.chart().press('ArrowLeft');
  await stop('progress-earlier');
  await app.press('Go to month');
  await stop('months', 'Each month’s average weight.');
  await app.press('Cancel');
  await app.tab('Settings');
  await stop('settings', 'Units');
  for (const [row, back] of [
    ['Height', 'Cancel'],
    ['Language', 'Back$'],
    ['Privacy', 'Back$'],
    ['Disclaimer', 'Back$'],
  ]) {
    await app.press(row);
    await app.button(back).waitFor();
    await stop(row.toLowerCase());
    await app.press(back);
  }
  await app.press('Delete all my data');
  await app.button('Delete everything').click({ trial: true });
  await stop('reset-dialog');
  await app.answer('Cancel');
  await app.tab('History');
  await app.rows().first().waitFor();
  await stop('history');
  await app.field('Search notes').fill('holiday');
  await stop('history-search', 'holiday');
  await app.field('Search notes').fill('marathon');
  await stop('history-not-found', 'Nothing found');
  await app.press('Clear the search');
  await app.rows().first().click();
  await stop('editor-edit', 'Edit measurement');
  await app.press('Cancel');
  await app.drag(app.rows().first(), { dx: -110 });
  await stop('history-swiped', 'Delete');
  await app.press('Delete');
  await stop('delete-dialog', 'Delete this entry?');
  await app.answer('Delete');
  await stop('undo-toast', 'Undo');
  await app.rows().first().press('Delete');
  await app.answer('Delete');
  await app.press('Add measurement');
  await stop('undo-in-editor', 'Undo');
}

async function inStones(app, stop) {
  await app.openDemo();
  await app.tab('Settings');
  await app.press('Each unit');
  await app.choose(/^st\b/);
  await stop('each-unit', 'Stones and pounds');
  await app.press('Back$');
  await app.press('Add measurement');
  await stop('stones-editor-new', 'Save');
  await app.field('Stones').fill('20');
  await app.field('Pounds').fill('10.8');
  await stop('stones-editor');
  await app.press('Save');
  await app.answer('Save anyway');
  for (const tab of ['Progress', 'History', 'Today']) {
    await app.tab(tab);
    await stop(`stones-${tab.toLowerCase()}`, /^20 st 10.8 lb$/);
  }
  await app.press('About BMI');
  await stop('stones-about-bmi', 'The bands are for adults');
  await app.press('Back$');
  await app.tab('Progress');
  await app.press('Summary page');
  await app.flip('Include notes');
  await stop('summary', 'Notes');
  await app.press('Back$');
  for (const key of ['ArrowLeft', 'Enter']) await app.chart().press(key);
  await stop('day', /^20 st 10.8 lb$/);
}

async function keeping(app, stop) {
  await app.openDemo('notifications=refused');
  await app.tab('Settings');
  await app.press('Backup');
  await stop('backup', 'No backup yet');
  await app.pickFile(await app.exportFile('Back up now'), 'Restore or import');
  await stop('restore', 'Restore 365 entries');
  await app.press('Back$');
  await app.pickFile('{"evenkeelBackup":1,"madeAt"', 'Restore or import');
  await stop('restore-refused', 'This backup cannot be restored');
  for (let screen = 0; screen < 2; screen += 1) await app.press('Back$');
  await app.tab('Today');
  await app.text('No thanks').scrollIntoViewIfNeeded();
  await stop('reminder-offer');
  await app.tab('Settings');
  await app.press('Reminder');
  await stop('reminder', 'Days');
  await app.flip('Reminder');
  await stop('reminder-refused', 'Open Settings');
  await app.press('Back$');
  await app.flip('App lock');
  await stop('settings-lock');
  await app.page.reload();
  await stop('locked', 'Evenkeel is locked');
  await app.press('Unlock');
}

async function withFolder(app, stop) {
  await app.openDemo('folder=full');
  await app.tab('Settings');
  await app.press('Backup');
  await app.flip('Automatic');
  await stop('backup-automatic', 'Choose a folder');
  await app.press('Back$');
  await app.tab('Today');
  await app.log({ Weight: '74' });
  await app.button('Back up now').scrollIntoViewIfNeeded();
  await stop('today-backup-failed');
  await app.openDemo('folder=gone');
  await app.button('Choose a folder').scrollIntoViewIfNeeded();
  await stop('today-folder-gone');
}

/** Makes the page's SQLite worker refuse every statement, or never answer. */
function breakDatabase(how) {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    if (how === 'fail')
      post.call(this, { ...message, data: { ...message.data, source: 'select * from gone' } });
  };
}

async function troubles(app, stop) {
  const { page } = app;
  for (const [how, state] of [
    ['hang', 'loading'],
    ['fail', 'unread'],
  ]) {
    await app.openDemo();
    await page.evaluate(breakDatabase, how);
    const text = how === 'fail' && 'Your entries could not be read';
    for (const tab of ['History', 'Progress']) {
      await app.tab(tab);
      await stop(`${tab.toLowerCase()}-${state}`, text);
    }
    await app.press('Summary page');
    await stop(`summary-${state}`, text);
  }

  await app.openDemo();
  await app.tab('Settings');
  await app.pickFile('Date,Weight (kg)\n2020-03-02,81.5');
  await app.button('Import 1 entry').waitFor();
  await page.evaluate(breakDatabase, 'hang');
  await app.press('Import 1 entry');
  await stop('importing', 'Importing…');

  await app.openDemo();
  await app.tab('Progress');
  await app.chart().waitFor();
  await page.waitForTimeout(1500);
  // Once the chart is at rest, only the trend calls it.
  await page.evaluate(() => void (Math.exp = undefined));
  await app.choose('3M');
  await stop('crash', 'Something went wrong');

  await page.addInitScript(breakDatabase, 'fail');
  await page.reload();
  await stop('unopened', 'Your data could not be opened');
}

async function secondTab(app, stop) {
  const first = await app.page.context().newPage();
  await first.goto(process.env.DEMO_URL);
  await first.getByRole('tablist').waitFor();
  await app.page.goto(process.env.DEMO_URL);
  await stop('other-tab', 'Evenkeel is open in another tab');
}

/** Together they visit every screen, state and dialog of the demo. Each needs a fresh context. */
exports.PARTS = { firstRun, everyday, inStones, keeping, withFolder, troubles, secondTab };
