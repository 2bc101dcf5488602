import type { DocumentFields } from '@/domain/common/documents';
import { parseFields } from '@/domain/common/fieldReader';
import type { ParseResult } from '@/domain/common/parsing';

import type { Reward } from './types';

export function parseReward(fields: DocumentFields): ParseResult<Reward> {
  return parseFields(fields, (reader) => ({
    id: reader.readText('id'),
    name: reader.readText('name'),
    pointsCost: reader.readInteger('pointsCost', 1, 1_000_000),
    grantsItemId: reader.readText('grantsItemId'),
    active: reader.readBoolean('active', false),
  }));
}
