/** Rule sets from all of pretix's vocabulary, as its editor would write them. */
import fc from 'fast-check';

const HOUR = 60 * 60 * 1000;

/**
 * @param {number} start The rules' fixed times lie within two days of it.
 * @param {number[]} products
 */
export function anyRules(start, products) {
  const time = fc
    .oneof(
      fc.constantFrom(['date_from'], ['date_to'], ['date_admission']),
      fc
        .integer({ min: -48, max: 48 })
        .map((hours) => ['custom', new Date(start + hours * HOUR).toISOString()]),
      fc.nat(23).map((hour) => ['customtime', `${String(hour).padStart(2, '0')}:30`]),
    )
    .map((buildTime) => ({ buildTime }));
  const compared = (value, bound) =>
    fc
      .tuple(fc.constantFrom('<', '<=', '>', '>=', '==', '!='), value, bound)
      .map(([operator, ...values]) => ({ [operator]: values }));
  const variable = (...names) => fc.constantFrom(...names).map((name) => ({ var: name }));
  const counted = (...names) =>
    fc.tuple(fc.constantFrom(...names), time).map(([name, from]) => ({ [name]: [from] }));

  const condition = fc.oneof(
    compared(variable('entries_number', 'entries_today'), fc.nat(12)),
    compared(variable('entries_days', 'entries_today', 'now_isoweekday'), fc.nat(4)),
    compared(counted('entries_since', 'entries_before'), fc.nat(8)),
    compared(counted('entries_days_since', 'entries_days_before'), fc.nat(3)),
    compared(
      variable('minutes_since_first_entry', 'minutes_since_last_entry'),
      fc.constantFrom(-1, 0, 240, 1500),
    ),
    fc
      .constantFrom('present', 'absent')
      .map((status) => ({ '==': [{ var: 'entry_status' }, status] })),
    fc
      .tuple(
        fc.constantFrom('isBefore', 'isAfter'),
        time,
        fc.constantFrom([], [null], [45], ['600']),
      )
      .map(([operator, bound, tolerance]) => ({
        [operator]: [{ var: 'now' }, bound, ...tolerance],
      })),
    fc
      .tuple(
        fc.constantFrom('product', 'product', 'variation', 'gate'),
        fc.constantFrom(...products),
      )
      .map(([name, id]) => ({
        inList: [{ var: name }, { objectList: [{ lookup: [name, String(id), 'A name'] }] }],
      })),
  );
  const some = (operator, part) =>
    fc.array(part, { minLength: 1, maxLength: 2 }).map((parts) => ({ [operator]: parts }));
  return fc.noBias(
    fc.oneof(condition, some('or', some('and', condition)), some('and', some('or', condition))),
  );
}
