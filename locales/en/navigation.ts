export const navigation = {
  tabs: { Home: 'Home', Menu: 'Menu', Orders: 'Orders', Rewards: 'Rewards', Profile: 'Profile' },
  activeOrders: '{{tab}}, {{count}} active',
  offlineMessage: 'You can still browse the menu and stores.',
  crashTitle: 'Oops, we spilled something',
  crashMessage: 'Your orders and payments are safe. Start again to carry on.',
  crashAction: 'Start again',
};
