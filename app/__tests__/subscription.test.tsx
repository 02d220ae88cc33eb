import { screen } from '@testing-library/react-native';
import { createNutritionist, launchApp, pressButton, SERVER_URL, services } from './testing/phone';

async function openSubscription(subscriptions) {
  const account = await createNutritionist(SERVER_URL, { subscription: 'none' });
  await launchApp({ account, url: 'mesura://subscription', subscriptions });
}

test.each([
  ['failed', () => Promise.reject(new Error('Card declined')), /could not be completed/],
  ['cancelled', () => Promise.resolve('cancelled'), /Purchase cancelled/],
])('a %s purchase leaves the status unchanged', async (_outcome, purchase, expectedMessage) => {
  await openSubscription({ ...services.subscriptions, purchase });

  await pressButton('Buy monthly plan');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('No subscription')).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await openSubscription(services.subscriptions);
  await pressButton('Restore purchase');
  expect(await screen.findByText('There is no active purchase to restore.')).toBeOnTheScreen();
});

test('a build without billing says whom to contact', async () => {
  await openSubscription(undefined);
  expect(await screen.findByText(/contact hello@mesura.test/)).toBeOnTheScreen();
});
