import { ORDERING_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createMember } from '@/test/support/backend';

export async function captureOfflineBanner(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await phone.setConnected(false);
  await phone.waitForText("You're offline");
  await phone.capture('offline-banner', ORDERING_VARIANTS);
}
