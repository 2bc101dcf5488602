import { ALWAYS_OPEN_STORE_ID } from '@/dev/seed/stores';
import { ORDERING_VARIANTS, SCREEN_VARIANTS, type Stage } from '@/test/screenshots/stage';
import { createCartLine, createMember, createOrder, updateDocument } from '@/test/support/backend';
import { createTicket, replyToTicket } from '@/test/support/backend/messaging';
import { holdFirestoreRequests } from '@/test/support/browser/holdFirestoreRequests';
import type { Phone } from '@/test/support/browser/phone';
import { refuseFirestoreQueries } from '@/test/support/browser/refuseFirestoreQueries';

async function openSupport(phone: Phone) {
  await phone.openTab('Profile');
  await phone.press(/^Help and support/);
}

export async function captureConversations(stage: Stage) {
  const member = await createMember();
  const order = await createOrder({ member, storeId: ALWAYS_OPEN_STORE_ID, status: 'collected' });
  const resolvedId = await createTicket(member, {
    text: 'Can you cater an office event in Cyberjaya?',
  });
  await replyToTicket(resolvedId, 'Yes! For 20 drinks or more, give us two days’ notice.');
  await updateDocument('supportTickets', resolvedId, { status: 'closed' });
  await createTicket(member, { topic: 'feedback', rating: 5, text: 'Best mango smoothie in KL.' });
  await createTicket(member, { topic: 'account', text: 'How do I change my phone number?' });
  const ticketId = await createTicket(member, {
    topic: 'order',
    orderId: order.id,
    text: 'I added chia seeds to my Cameron Greens but they weren’t in the cup.',
  });
  await replyToTicket(
    ticketId,
    'Sorry about that, Aina. We’ve added RM2.00 to your gift balance and told the store.',
  );

  const phone = await stage.openPhone({ user: member });
  await openSupport(phone);
  await phone.waitForText('Replied');
  await phone.capture('list', ORDERING_VARIANTS);

  await phone.press(/^Feedback,/);
  await phone.waitForText('We read every one');
  await phone.capture('thread-feedback');
  await phone.press('Back');
  await phone.press(/^General question,/);
  await phone.waitForText('This conversation is resolved');
  await phone.capture('thread-resolved');
  await phone.press('Back');
  await phone.press(/^Order help,/);
  await phone.enterText('Message', 'Thank you!');
  await phone.capture('thread', ORDERING_VARIANTS);

  await phone.page.route('**/sendSupportMessage', (route) => route.abort());
  await phone.press('Send message');
  await phone.waitForText(/reach Petik/);
  await phone.capture('thread-send-failed');
  await phone.setConnected(false);
  await phone.capture('thread-offline');
  await phone.press('Back');
  await phone.capture('thread-discard');
}

export async function captureNewTicket(stage: Stage) {
  const member = await createMember();
  const lines = [await createCartLine('pure-orange'), await createCartLine()];
  await createOrder({ member, storeId: ALWAYS_OPEN_STORE_ID, status: 'collected' });
  await createOrder({ member, storeId: ALWAYS_OPEN_STORE_ID, status: 'collected', lines });
  const phone = await stage.openPhone({ user: member });
  await openSupport(phone);
  await phone.waitForText('No conversations yet');
  await phone.capture('empty');

  await phone.press(/^Ask for help/);
  await phone.press('Send message');
  await phone.capture('new-ticket-invalid');
  await phone.press(/^Link an order/);
  await phone.waitForText('Pure Orange + 1 more');
  await phone.capture('new-ticket-orders');
  await phone.press(/^Pure Orange/);
  await phone.enterText(
    'Message',
    'I asked for less ice, but both drinks came with a full cup of it.',
  );
  await phone.capture('new-ticket', SCREEN_VARIANTS);

  await phone.press('Feedback', 'radio');
  await phone.press('4 stars', 'radio');
  await phone.capture('feedback', SCREEN_VARIANTS);
  await phone.setConnected(false);
  await phone.capture('feedback-offline');
}

export async function captureUnloadedSupport(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await refuseFirestoreQueries(phone.page, 'supportTickets');
  await openSupport(phone);
  await phone.waitForText('Something went wrong');
  await phone.capture('error');

  await holdFirestoreRequests(phone.page);
  await phone.press('Try again');
  await phone.capture('loading');

  await phone.setConnected(false);
  await phone.waitForText('Try again');
  await phone.capture('offline');
}

export async function captureRefusedThread(stage: Stage) {
  const phone = await stage.openPhone({ user: await createMember() });
  await phone.page.evaluate(() =>
    petik.push.tap({ title: '', body: '', data: { target: 'supportTicket', ticketId: 'deleted' } }),
  );
  await phone.capture('thread-loading');
  await phone.waitForText('Something went wrong');
  await phone.capture('thread-error');
}

export async function captureGuestSupport(stage: Stage) {
  const phone = await stage.openPhone();
  await openSupport(phone);
  await phone.waitForText(/here to help/);
  await phone.capture('guest');
}
