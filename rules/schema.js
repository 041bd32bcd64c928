/**
 * JSON Schema that also has a type. So one definition checks a request, writes a reply, describes
 * both in OpenAPI, and types the code on either side.
 */

/**
 * @template T
 * @typedef {{type?: string, '~value'?: T}} Schema `~value` exists only for the type checker.
 */
/**
 * @template S
 * @typedef {S extends {'~value'?: infer T} ? T : never} Static
 */
/** @typedef {Record<string, Schema<unknown>>} Fields */

/** @type {Schema<boolean>} */
export const BOOLEAN = { type: 'boolean' };
/** @type {Schema<number>} */
export const INTEGER = { type: 'integer' };
/** @type {Schema<string>} */
export const STRING = { type: 'string' };
/** ISO 8601 in UTC. */
export const TIME = { ...STRING, format: 'date-time' };

/** @param {number} maxLength */
export const text = (maxLength) => ({ ...STRING, minLength: 1, maxLength });

/** @type {<T>(schema: Schema<T>) => Schema<T | null>} */
export const orNull = (schema) => {
  const words = /** @type {{enum?: unknown[]}} */ (schema).enum;
  return Object.assign({ nullable: true }, schema, words && { enum: [...words, null] });
};

/** @type {<const T extends string>(words: readonly T[]) => Schema<T> & {enum: readonly T[]}} */
export const oneOf = (words) => ({ type: 'string', enum: words });

/** @type {<T>(items: Schema<T>) => Schema<T[]> & {items: object}} */
export const listOf = (items) => ({ type: 'array', items });

/**
 * @template {Fields} Required
 * @template {Fields} [Optional={}]
 * @param {Required} required
 * @param {Optional} [optional]
 * @returns {Schema<{[K in keyof Required]: Static<Required[K]>} & {[K in keyof Optional]?: Static<Optional[K]>}>
 *   & {properties: Required & Optional}}
 */
export function object(required, optional) {
  const names = Object.keys(required);
  const properties = Object.assign({}, required, optional);
  return { type: 'object', ...(names.length > 0 && { required: names }), properties };
}

/**
 * Gives a schema the name that it has in OpenAPI, and so in a generated client.
 * @type {<S extends object>(title: string, schema: S) => S}
 */
export const named = (title, schema) => ({ title, ...schema });

export const STRING_OR_NULL = orNull(STRING);
export const TIME_OR_NULL = orNull(TIME);
