import { act, screen } from '@testing-library/react-native';

import { ApiFailure } from '@/domain/api';
import { formatGiftCode } from '@/domain/giftCards/giftCards';
import type { Backend } from '@/services/backend/createBackend';
import { enterText, press } from '@/test/support/app/actions';
import { launchApp, type LaunchOptions } from '@/test/support/app/launchApp';
import { createMember, generatePhoneNumber, listDocuments } from '@/test/support/backend';
import {
  createGiftCard,
  startGiftPurchase,
  submitGiftPayment,
} from '@/test/support/backend/giftCards';
import { waitUntil } from '@/test/support/waitUntil';

async function openGiftCards(options: LaunchOptions) {
  const app = await launchApp(options);
  await press('Gift cards');
  return app;
}

async function buyOwnCard() {
  await press('For myself', 'tab');
  await press(/^Buy gift card/);
}

async function sendGift(recipientPhone: string) {
  await enterText('Their mobile number', recipientPhone);
  await enterText('Message', 'Congratulations!');
  await press(/^Send gift card/);
}

function losePurchaseResponses(backend: Backend): Backend {
  return {
    ...backend,
    async call(name, request) {
      const response = await backend.call(name, request);
      if (name === 'purchaseGiftCard') throw new ApiFailure('unreachable');
      return response;
    },
  };
}

describe('buying', () => {
  test('a card for myself is added to the balance once it is paid', async () => {
    const member = await createMember();
    await openGiftCards({ user: member });
    await press('RM20', 'radio');
    await buyOwnCard();

    await submitGiftPayment(member);
    await screen.findByText('Added to your balance');
    await press('Back');

    expect(await screen.findByRole('button', { name: 'Gift balance RM20.00' })).toBeOnTheScreen();
  });

  test('a gift for someone who is not a member ends with a code to share', async () => {
    const member = await createMember();
    const { device } = await openGiftCards({ user: member });
    await sendGift(generatePhoneNumber());
    await submitGiftPayment(member);
    await screen.findByText('Your gift is ready to share');

    await press('Share code');

    const [card] = await listDocuments('giftCards', 'buyerId', member.id);
    expect(device.sharing.sharedTexts).toEqual([
      expect.stringContaining(formatGiftCode(card.code)),
    ]);
  });

  test('a landline is refused beside its field', async () => {
    await openGiftCards({ user: await createMember() });
    await sendGift('03-2282 1234');
    expect(await screen.findByRole('alert', { name: /mobile number/ })).toBeOnTheScreen();
  });

  test('a decline returns to the form with the message kept', async () => {
    const member = await createMember();
    await openGiftCards({ user: member });
    await sendGift(generatePhoneNumber());

    await submitGiftPayment(member, 'declined');

    await screen.findByText(/Your payment was declined/);
    expect(screen.getByDisplayValue('Congratulations!')).toBeOnTheScreen();
  });

  test('repeating a purchase whose response was lost buys one card, after a restart', async () => {
    const member = await createMember();
    const app = await openGiftCards({ user: member, wrapBackend: losePurchaseResponses });
    await buyOwnCard();
    await screen.findByText(/We couldn’t reach Petik/);

    const { device } = await app.restart();
    await press('Gift cards');
    await buyOwnCard();
    await waitUntil(() => device.webView.props);

    expect(await listDocuments('giftCards', 'buyerId', member.id)).toHaveLength(1);
  });

  test('a pending payment can be continued', async () => {
    const member = await createMember();
    await startGiftPurchase(member);
    const { device } = await openGiftCards({ user: member });
    await press('Continue payment');
    await waitUntil(() => device.webView.props);

    await submitGiftPayment(member);

    expect(await screen.findByText('Added to your balance')).toBeOnTheScreen();
  });

  test('is disabled offline, with the reason', async () => {
    const { device } = await openGiftCards({ user: await createMember() });
    act(() => device.connectivity.setConnected(false));

    await screen.findByText(/Reconnect to buy or redeem/);
    expect(screen.getByRole('button', { name: /^Send gift card/ })).toBeDisabled();
  });
});

describe('my cards', () => {
  test('a member adds a received gift to the balance without typing its code', async () => {
    const recipient = await createMember({ phone: generatePhoneNumber() });
    await createGiftCard(await createMember(), { recipientPhone: recipient.phone });
    await openGiftCards({ user: recipient });
    await screen.findByText('Aina sent you RM50');

    await press('Open gift');
    await press(/^Add to my balance/);

    expect(await screen.findByText('Added to your balance')).toBeOnTheScreen();
  });

  test('the buyer reopens the code of an unredeemed card', async () => {
    const member = await createMember();
    const card = await createGiftCard(member, { recipientPhone: generatePhoneNumber() });
    await openGiftCards({ user: member });

    await press(/^My gift cards/);
    await press(/Not redeemed yet/);

    expect(await screen.findByText(formatGiftCode(card.code))).toBeOnTheScreen();
  });
});

test('a guest is asked to sign in', async () => {
  await openGiftCards({});
  expect(await screen.findByText(/^Sign in to send a gift card/)).toBeOnTheScreen();
});
