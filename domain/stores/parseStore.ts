import type { DocumentFields } from '@/domain/common/documents';
import { parseFields, type FieldReader } from '@/domain/common/fieldReader';
import type { ParseResult } from '@/domain/common/parsing';
import { MALAYSIAN_TIME_ZONE } from '@/domain/common/time';

import type { Coordinates, Store } from './types';

function isInMalaysia({ lat, lng }: Coordinates): boolean {
  return lat >= 0.8 && lat <= 7.5 && lng >= 99.5 && lng <= 119.5;
}

function readCoordinates(reader: FieldReader): Coordinates {
  const lat = reader.readNumber('lat');
  const lng = reader.readNumber('lng');
  if (isInMalaysia({ lat: lng, lng: lat })) reader.report('lat', 'Swap lat and lng.');
  else if (!isInMalaysia({ lat, lng })) {
    reader.report('lat', 'Use a position in Malaysia: lat 0.8 to 7.5, lng 99.5 to 119.5.');
  }
  return { lat, lng };
}

function readTime(reader: FieldReader, field: 'open' | 'close'): string {
  const time = reader.readText(field).replace('.', ':').padStart(5, '0');
  if (field === 'close' && time === '24:00') return '00:00';
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) {
    reader.report(field, 'Use 24-hour time written as HH:mm, such as 08:00 or 22:30.');
  }
  return time;
}

export function parseStore(fields: DocumentFields): ParseResult<Store> {
  return parseFields(fields, (reader) => ({
    id: reader.readText('id'),
    name: reader.readText('name'),
    address: reader.readText('address'),
    state: reader.readOptionalText('state'),
    ...readCoordinates(reader),
    hours: reader.readMapList('hours', (interval) => ({
      dayOfWeek: interval.readInteger('dayOfWeek', 0, 6, ', where 0 is Sunday'),
      open: readTime(interval, 'open'),
      close: readTime(interval, 'close'),
    })),
    closedToday: reader.readBoolean('closedToday', false),
    closedDates: reader.readList('closedDates', (list, index) => list.readDate(index)),
    timezone: reader.has('timezone')
      ? reader.readEnum('timezone', [MALAYSIAN_TIME_ZONE, 'Asia/Kuching'])
      : MALAYSIAN_TIME_ZONE,
    prepMinutes: reader.readInteger('prepMinutes', 0, 180),
    pausedUntil: reader.has('pausedUntil') ? reader.readInstant('pausedUntil') : undefined,
  }));
}
