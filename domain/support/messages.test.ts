import { parseMessages } from './messages';

const NOW = new Date('2027-01-11T02:00:00Z');

function parseOne(entry: unknown) {
  return parseMessages({ userId: 'aina', messages: [entry] }, NOW);
}

describe('parseMessages', () => {
  it('keeps a complete message', () => {
    const message = { from: 'member', text: 'Hello', at: new Date(0), requestId: 'request-1' };
    expect(parseOne(message)).toEqual([message]);
  });

  it.each(['Hello', { text: ' Hello ' }, { from: 'Operator', text: 'Hello', at: 'today' }])(
    'reads %j as a reply from support',
    (entry) => expect(parseOne(entry)).toEqual([{ from: 'support', text: 'Hello', at: NOW }]),
  );

  it.each(['aina', 'Member', 'user', 'customer '])('reads the sender %j as the member', (from) => {
    expect(parseOne({ from, text: 'Hello' })).toMatchObject([{ from: 'member' }]);
  });

  it.each([null, 7, ' ', { from: 'support' }])('drops %j, which has no text', (entry) => {
    expect(parseOne(entry)).toEqual([]);
  });

  it('reads an absent list as empty', () => {
    expect(parseMessages({ userId: 'aina' }, NOW)).toEqual([]);
  });
});
