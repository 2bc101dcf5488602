export const home = {
  greetings: { morning: 'Selamat pagi', afternoon: 'Selamat petang', evening: 'Selamat malam' },
  namedGreeting: '{{greeting}}, {{name}}',
  inSeason: 'Musim ini',
  everyday: 'Segar setiap hari',
  seeMenu: 'Lihat menu',
  until: 'Hingga {{date, dayMonth}}',
  priceFrom: 'dari {{priceSen, money}}',
  shortcuts: { stores: 'Kedai', rewards: 'Ganjaran', giftCards: 'Kad hadiah', refer: 'Ajak rakan' },
};
