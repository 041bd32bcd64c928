import { Refusal } from '../../../refusal.js';
import { quote } from '../../../wording.js';

/**
 * An absent field stays as it is, so a misspelt `status` would leave a refunded ticket valid, and a
 * misspelt `admits` a door open to all.
 * @param {object} record
 * @param {{properties: object}} schema
 * @param {{properties: object}} [reply] Its fields are passed over, so that it can be sent back.
 * @returns {Refusal | null}
 */
export function unknownField(record, { properties }, reply) {
  const known = { ...properties, ...reply?.properties };
  const unknown = Object.keys(record).find((field) => !Object.hasOwn(known, field));
  if (unknown === undefined) return null;
  return new Refusal(
    'invalid',
    `${quote(unknown)} is not one of ${Object.keys(properties).join(', ')}.`,
  );
}
