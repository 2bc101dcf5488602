import { ORDERING_VARIANTS, SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createMember } from '@/test/support/backend';

export async function captureOfflineBanner(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await phone.setConnected(false);
  await phone.waitForText(/You.re offline/);
  await phone.capture('offline-banner', ORDERING_VARIANTS);
}

export async function captureErrorBoundary(stage: Stage) {
  stage.expectConsoleError(/clock\.now failed/);
  const phone = await stage.openPhone();
  await phone.waitForText('In season');
  // The Stores screen reads the clock while it renders.
  await phone.page.evaluate(() => {
    petik.clock.now = () => {
      throw new Error('clock.now failed');
    };
  });
  await phone.press('Stores');
  await phone.waitForText('Start again');
  await phone.capture('error-boundary', SCREEN_VARIANTS);
}
