import { ORDER_PATH_HTTPS_FUNCTIONS, ORDER_PATH_TRIGGERS } from './orderPath';
import { callables, endpoints, triggers } from './registry';

test('every name on the order path is a deployed function', () => {
  expect(Object.keys({ ...callables, ...endpoints, ...triggers })).toEqual(
    expect.arrayContaining([...ORDER_PATH_HTTPS_FUNCTIONS, ...ORDER_PATH_TRIGGERS]),
  );
});
