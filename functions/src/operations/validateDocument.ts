import { FieldValue } from 'firebase-admin/firestore';

import type { DocumentFields } from '@/domain/common/documents';
import type { ParseResult } from '@/domain/common/parsing';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { truncateProblems } from './fieldProblems';
import type { ReferenceCheck } from './referenceChecks';

export interface Validator<T> {
  collectionName: string;
  parse(fields: DocumentFields): ParseResult<T>;
  checkReferences?: ReferenceCheck<T>;
}

/**
 * Writes or deletes the document's `validationErrors` report. Every reader parses the document
 * itself, so only a failed reference check needs the `isExcluded` flag. Events arrive in any order,
 * so the stored document decides.
 */
export function validateDocument<T>(
  services: ServerServices,
  { collectionName, parse, checkReferences }: Validator<T>,
  id: string,
): Promise<void> {
  const { firestore } = services;
  const reference = getTypedCollection<DocumentFields>(firestore, collectionName).doc(id);
  const reportReference = firestore.collection('validationErrors').doc(`${collectionName}:${id}`);

  return firestore.runTransaction(async (transaction) => {
    const fields = await readDocument(reference, transaction);
    if (!fields) {
      transaction.delete(reportReference);
      return;
    }
    const result = parse({ ...fields, isExcluded: undefined });
    const problems = result.isValid
      ? ((await checkReferences?.(services, transaction, result.value)) ?? [])
      : result.problems;

    const isExcluded = result.isValid && problems.length > 0;
    if (isExcluded !== (fields.isExcluded === true)) {
      transaction.update(reference, { isExcluded: isExcluded || FieldValue.delete() });
    }
    if (problems.length === 0) transaction.delete(reportReference);
    else
      transaction.set(reportReference, {
        path: reference.path,
        problems: truncateProblems(problems),
      });
  });
}
