import { unavailableBilling } from './unavailableBilling';

test.each(['getProduct', 'purchase', 'restore', 'getEntitlement'] as const)(
  '%s rejects with unavailable',
  async (method) => {
    await expect(unavailableBilling[method]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);
