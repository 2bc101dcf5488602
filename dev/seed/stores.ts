import { MALAYSIAN_TIME_ZONE } from '@/domain/common/time';
import type { OpeningInterval, Store } from '@/domain/stores/types';

export const ALWAYS_OPEN_STORE_ID = 'kl-sentral';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];
const FRIDAY = 5;
const SATURDAY = 6;

function createHours(open: string, close: string, days = EVERY_DAY): OpeningInterval[] {
  return days.map((dayOfWeek) => ({ dayOfWeek, open, close }));
}

const STORE_DETAILS: Omit<Store, 'closedToday' | 'timezone'>[] = [
  {
    id: 'bangsar',
    name: 'Petik Bangsar',
    address: '12 Jalan Telawi 3, Kuala Lumpur',
    state: 'Kuala Lumpur',
    lat: 3.1319,
    lng: 101.671,
    hours: createHours('08:00', '22:00'),
    prepMinutes: 8,
  },
  {
    id: ALWAYS_OPEN_STORE_ID,
    name: 'Petik KL Sentral',
    address: 'Jalan Stesen Sentral, Kuala Lumpur',
    state: 'Kuala Lumpur',
    lat: 3.1343,
    lng: 101.6864,
    hours: createHours('00:00', '00:00'),
    prepMinutes: 8,
  },
  {
    id: 'ttdi',
    name: 'Petik TTDI',
    address: '26 Jalan Wan Kadir, Kuala Lumpur',
    state: 'Kuala Lumpur',
    lat: 3.1391,
    lng: 101.6297,
    hours: createHours('11:00', '21:00'),
    prepMinutes: 10,
  },
  {
    id: 'ss15',
    name: 'Petik SS15',
    address: '48 Jalan SS15/4, Subang Jaya',
    state: 'Selangor',
    lat: 3.0762,
    lng: 101.5885,
    hours: createHours('09:00', '23:00'),
    prepMinutes: 10,
  },
  {
    id: 'shah-alam',
    name: 'Petik Shah Alam',
    address: '7 Jalan Plumbum, Seksyen 7, Shah Alam',
    state: 'Selangor',
    lat: 3.0733,
    lng: 101.4901,
    hours: createHours('09:00', '22:00'),
    prepMinutes: 10,
  },
  {
    id: 'george-town',
    name: 'Petik George Town',
    address: '88 Lebuh Chulia, George Town',
    state: 'Pulau Pinang',
    lat: 5.4176,
    lng: 100.3372,
    hours: createHours('07:30', '21:30'),
    prepMinutes: 10,
  },
  {
    id: 'ipoh',
    name: 'Petik Ipoh Old Town',
    address: '15 Jalan Bandar Timah, Ipoh',
    state: 'Perak',
    lat: 4.5952,
    lng: 101.0778,
    hours: createHours('08:00', '18:00'),
    prepMinutes: 8,
  },
  {
    id: 'jonker',
    name: 'Petik Jonker Street',
    address: '63 Jalan Hang Jebat, Melaka',
    state: 'Melaka',
    lat: 2.1959,
    lng: 102.247,
    hours: [
      ...createHours('10:00', '20:00', SUNDAY_TO_THURSDAY),
      ...createHours('10:00', '02:00', [FRIDAY, SATURDAY]),
    ],
    prepMinutes: 12,
  },
  {
    id: 'johor-bahru',
    name: 'Petik Johor Bahru',
    address: '21 Jalan Dhoby, Johor Bahru',
    state: 'Johor',
    lat: 1.4568,
    lng: 103.7641,
    hours: createHours('08:00', '22:00'),
    prepMinutes: 10,
  },
  {
    id: 'kota-bharu',
    name: 'Petik Kota Bharu',
    address: '9 Jalan Kebun Sultan, Kota Bharu',
    state: 'Kelantan',
    lat: 6.1307,
    lng: 102.2431,
    hours: [
      ...createHours('09:00', '21:00', [...SUNDAY_TO_THURSDAY, SATURDAY]),
      ...createHours('09:00', '12:00', [FRIDAY]),
      ...createHours('14:30', '21:00', [FRIDAY]),
    ],
    prepMinutes: 10,
  },
  {
    id: 'kuching',
    name: 'Petik Kuching Waterfront',
    address: '34 Main Bazaar, Kuching',
    state: 'Sarawak',
    lat: 1.5587,
    lng: 110.3464,
    hours: createHours('08:00', '21:00'),
    prepMinutes: 10,
  },
  {
    id: 'kota-kinabalu',
    name: 'Petik Gaya Street',
    address: '52 Jalan Gaya, Kota Kinabalu',
    state: 'Sabah',
    lat: 5.9843,
    lng: 116.0771,
    hours: createHours('07:00', '20:00'),
    prepMinutes: 10,
  },
];

export const STORES: Store[] = STORE_DETAILS.map((details) => ({
  ...details,
  closedToday: false,
  timezone: MALAYSIAN_TIME_ZONE,
}));
