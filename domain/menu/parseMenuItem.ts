import { normalizeCode } from '@/domain/common/codes';
import type { DocumentFields } from '@/domain/common/documents';
import { parseFields, type FieldReader } from '@/domain/common/fieldReader';
import type { ParseResult } from '@/domain/common/parsing';

import {
  DIETARY_TAGS,
  MERCHANDISE_CATEGORY,
  type Choice,
  type MenuItem,
  type OptionGroup,
} from './types';

const MAX_KCAL = 5000;
const MAX_CHOICE_COUNT = 30;

/** Returns the member of `knownValues` that differs from `text` only in case, spaces or hyphens. */
function canonicalize(text: string, knownValues: readonly string[]): string {
  return knownValues.find((known) => normalizeCode(known) === normalizeCode(text)) ?? text;
}

function readChoice(choice: FieldReader): Choice {
  return {
    id: choice.readText('id'),
    label: choice.readText('label'),
    priceSen: choice.readSen('priceSen'),
    // An option such as "No sugar" lowers the count.
    kcal: choice.readInteger('kcal', -MAX_KCAL, MAX_KCAL),
  };
}

function readOptionGroup(group: FieldReader): OptionGroup {
  const choices = group.readMapList('choices', readChoice);
  const min = group.readInteger('min', 0, choices.length, ', the number of choices');
  const max = group.readInteger('max', Math.max(min, 1), MAX_CHOICE_COUNT);
  return { id: group.readText('id'), name: group.readText('name'), min, max, choices };
}

function readMenuItem(reader: FieldReader): MenuItem {
  return {
    id: reader.readText('id'),
    name: reader.readText('name'),
    category: canonicalize(reader.readText('category'), [MERCHANDISE_CATEGORY]),
    description: reader.readOptionalText('description') ?? '',
    ingredients: reader.readTextList('ingredients'),
    tags: [...new Set(reader.readTextList('tags').map((tag) => canonicalize(tag, DIETARY_TAGS)))],
    imageUrl: reader.readOptionalText('imageUrl'),
    tileColor: reader.readOptionalText('tileColor'),
    farmOrigin: reader.readOptionalText('farmOrigin'),
    sortOrder: reader.has('sortOrder') ? reader.readNumber('sortOrder') : undefined,
    seasonalFrom: reader.has('seasonalFrom') ? reader.readDate('seasonalFrom') : undefined,
    seasonalTo: reader.has('seasonalTo') ? reader.readDate('seasonalTo') : undefined,
    sizes: reader.readMapList('sizes', (size) => ({
      code: size.readText('code'),
      label: size.readText('label'),
      priceSen: size.readSen('priceSen'),
      kcal: size.readInteger('kcal', 0, MAX_KCAL),
    })),
    optionGroups: reader.readMapList('optionGroups', readOptionGroup),
    addOns: reader.readMapList('addOns', readChoice),
    unavailableStoreIds: reader.readTextList('unavailableStoreIds'),
  };
}

function checkConsistency(item: MenuItem, reader: FieldReader): void {
  if (item.sizes.length === 0) reader.report('sizes', 'Add at least one size.');
  reader.reportDuplicates(
    'sizes',
    item.sizes.map(({ code }) => code),
  );
  reader.reportDuplicates(
    'addOns',
    item.addOns.map(({ id }) => id),
  );
  // A line lists its choices without their groups, so choice IDs are unique across groups.
  reader.reportDuplicates(
    'optionGroups',
    item.optionGroups.flatMap(({ choices }) => choices.map(({ id }) => id)),
  );
  if (item.seasonalFrom && item.seasonalTo && item.seasonalTo < item.seasonalFrom) {
    reader.report('seasonalTo', 'Use a date on or after seasonalFrom.');
  }
  if (item.tileColor && !/^#[0-9a-f]{6}$/i.test(item.tileColor)) {
    reader.report('tileColor', 'Use a colour written as #RRGGBB.');
  }
}

export function parseMenuItem(fields: DocumentFields): ParseResult<MenuItem> {
  return parseFields(fields, (reader) => {
    const item = readMenuItem(reader);
    checkConsistency(item, reader);
    return item;
  });
}
