export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  namedGreeting: '{{greeting}}, {{name}}',
  inSeason: 'In season',
  everyday: 'Fresh every day',
  seeMenu: 'See menu',
  until: 'Until {{date, dayMonth}}',
  priceFrom: 'from {{priceSen, money}}',
  shortcuts: { stores: 'Stores', rewards: 'Rewards', giftCards: 'Gift cards', refer: 'Refer' },
};
