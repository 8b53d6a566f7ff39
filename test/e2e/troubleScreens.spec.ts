import { sampleProject } from '../../dev/samples/project';
import { sampleValuation } from '../../dev/samples/valuations';
import { onEveryDevice } from './everyDevice';
import { expect, importValuations } from './fixtures';

/** SQLite runs in a worker, so every statement fails while no message reaches it. */
const setFailing = (page, isFailing) =>
  page.evaluate((fails) => {
    window.realPost ??= Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      if (fails) throw new Error('database or disk is full');
      window.realPost.apply(this, message);
    };
  }, isFailing);

onEveryDevice('what is missing or fails', async ({ app, page, t, inspect }) => {
  const [back, results, retry] = [t('action.back'), t('results.title'), t('action.retry')];
  await importValuations(app, [
    { ...sampleValuation(0), signer: null },
    { ...sampleProject(5), awaitedAssets: 1200 },
  ]);
  await app.go(/^Metalworking/, results);
  await expect(app.control(t('projectResults.stopWaiting'))).toBeVisible();
  await inspect('awaited-parts');

  await app.go(back, back, t('settings.title'));
  await app.type(t('field.appraiserName'), 'Elena Robles');
  await app.go(back, /^Toyota/, t('action.next'), results, t('results.pdf'));
  await expect(app.text(t('signer.question'))).toBeVisible();
  await inspect('signer-question');

  await app.go(t('action.cancel'), back, back);
  await setFailing(page, true);
  await app.type(t('field.location'), 'Patio 2');
  await expect(app.control(retry)).toBeVisible();
  await inspect('save-failed');
  await app.tap(back);
  await expect(app.text(t('library.cannotList'))).toBeVisible();
  await inspect('library-unread');

  await setFailing(page, false);
  await app.go(retry);
  await expect(app.control(t('reminder.pending.action'))).toBeVisible();
  await inspect('not-exported');
});
