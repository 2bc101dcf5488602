import { screen } from '@testing-library/react-native';

import { ApiFailure } from '@/domain/api';
import type { Backend } from '@/services/backend/createBackend';
import { enterText, openTab, press } from '@/test/support/app/actions';
import { launchApp, type LaunchOptions } from '@/test/support/app/launchApp';
import {
  createMember,
  createOrder,
  createStore,
  listDocuments,
  readDocument,
} from '@/test/support/backend';
import { createTicket, replyToTicket } from '@/test/support/backend/messaging';

const WAITING_HINT = 'We’ve got your message and will reply here.';

async function openSupport(options?: LaunchOptions) {
  const app = await launchApp(options);
  await openTab('Profile');
  await press(/^Help and support/);
  return app;
}

async function openThread(options?: LaunchOptions) {
  const member = await createMember();
  const ticketId = await createTicket(member);
  const app = await openSupport({ user: member, ...options });
  await press(/^General question/);
  await screen.findByText(WAITING_HINT);
  return { ...app, ticketId };
}

/** The server handles the first call, but its response never arrives. */
function loseFirstResponse(backend: Backend): Backend {
  let callCount = 0;
  return {
    ...backend,
    async call(name, request) {
      const response = await backend.call(name, request);
      callCount += 1;
      if (callCount === 1) throw new ApiFailure('unreachable');
      return response;
    },
  };
}

it('asks a guest to sign in', async () => {
  await openSupport();

  expect(
    await screen.findByText('Sign in to message our team or send feedback.'),
  ).toBeOnTheScreen();
});

describe('a new ticket', () => {
  it('is sent with its topic and linked order', async () => {
    const [member, store] = await Promise.all([createMember(), createStore()]);
    const order = await createOrder({ member, storeId: store.id });
    await openSupport({ user: member });

    await press(/^Ask for help/);
    await press(/^Link an order/);
    await press(/^Cameron Greens/);
    await enterText('Message', 'The chia seeds were missing.');
    await press('Send message');

    await screen.findByText(WAITING_HINT);
    expect(await listDocuments('supportTickets', 'userId', member.id)).toMatchObject([
      { topic: 'order', orderId: order.id, messages: [{ text: 'The chia seeds were missing.' }] },
    ]);
  });

  it('needs a message', async () => {
    await openSupport({ user: await createMember() });

    await press(/^Ask for help/);
    await press('Send message');

    expect(await screen.findByText('Write a message so we know how to help.')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  it('is sent with its stars', async () => {
    const member = await createMember();
    await openSupport({ user: member });

    await press(/^Send feedback/);
    await press('4 stars', 'radio');
    await press('Send feedback');

    await screen.findByText('Thanks for your feedback');
    expect(await listDocuments('supportTickets', 'userId', member.id)).toMatchObject([
      { topic: 'feedback', rating: 4 },
    ]);
  });

  it('needs a rating', async () => {
    await openSupport({ user: await createMember() });

    await press(/^Send feedback/);
    await press('Send feedback');

    expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  });
});

describe('a thread', () => {
  it('shows the operator’s reply as it arrives', async () => {
    const { ticketId } = await openThread();

    await replyToTicket(ticketId, 'Yes, for 20 drinks or more.');

    expect(await screen.findByText('Yes, for 20 drinks or more.')).toBeOnTheScreen();
  });

  it('moves a sent message from the composer into the thread', async () => {
    await openThread();

    await enterText('Message', 'It is for Friday.');
    await press('Send message');

    await screen.findByText('It is for Friday.');
    expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
  });

  it('keeps the draft after a lost response, and sends it once on retry', async () => {
    const { ticketId } = await openThread({ wrapBackend: loseFirstResponse });
    await enterText('Message', 'It is for Friday.');
    await press('Send message');
    await screen.findByText(/We couldn.t reach Petik/);

    await press('Send message');

    await screen.findByDisplayValue('');
    expect((await readDocument('supportTickets', ticketId))?.messages).toHaveLength(2);
  });

  it('disables sending while offline', async () => {
    const { device } = await openThread();
    await enterText('Message', 'It is for Friday.');

    device.connectivity.setConnected(false);

    expect(
      await screen.findByRole('button', { name: 'Send message', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('keeps the draft when the member declines to discard it', async () => {
    await openThread();
    await enterText('Message', 'It is for Friday.');
    await screen.findByDisplayValue('It is for Friday.');

    await press('Back');
    await press('Keep writing');

    expect(await screen.findByDisplayValue('It is for Friday.')).toBeOnTheScreen();
  });

  it('closes when the member discards the draft', async () => {
    await openThread();
    await enterText('Message', 'It is for Friday.');
    await screen.findByDisplayValue('It is for Friday.');

    await press('Back');
    await press('Discard');

    expect(await screen.findByText('Your conversations')).toBeOnTheScreen();
  });
});
