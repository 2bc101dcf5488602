/** Each signs in with the SMS code that the dev inbox shows. `id` is the Auth uid. */
export const TEST_LOGINS = {
  member: {
    id: 'member-aina',
    name: 'Aina Rahman',
    phone: '+60123456789',
    description: 'member with 86 points, RM10 gift balance, vouchers and past orders',
  },
  referrer: {
    id: 'member-mei-ling',
    name: 'Mei Ling Tan',
    phone: '+60162345678',
    description: 'member who referred Aina and bought gift cards',
  },
  newMember: {
    id: 'member-daniel',
    name: 'Daniel Raj',
    phone: '+60173456789',
    description: 'member referred by Aina, with no orders yet',
  },
  sentralStaff: {
    id: 'staff-hafiz',
    name: 'Hafiz Ismail',
    phone: '+60198765432',
    description: 'staff at Petik KL Sentral, which is open 24 hours',
  },
  bangsarStaff: {
    id: 'staff-priya',
    name: 'Priya Nair',
    phone: '+60137654321',
    description: 'staff at Petik Bangsar',
  },
} as const;
