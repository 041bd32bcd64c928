import { useEffect, useState } from 'react';
import { BackHandler, FlatList, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../component/base/Button.js';
import { FilterChips } from '../../component/base/FilterChips.js';
import { formatNumber } from '../../component/base/format.js';
import { Message } from '../../component/base/Message.js';
import { SearchField } from '../../component/base/SearchField.js';
import { Text } from '../../component/base/Text.js';
import { BAR_SCALE, COLUMN, GUTTER } from '../../component/theme/theme.js';
import { selectAssignment } from '../../redux/door/selectors.js';
import { useAppDispatch, useAppSelector, useGuestCount, useGuests } from '../../redux/hooks.js';
import { selectList } from '../../redux/list/selectors.js';
import { admitGuest } from '../../redux/scan/pacing.js';
import { CurrentResult } from '../shared/CurrentResult.js';
import { GuestRow } from './GuestRow.js';

/** @import {GuestFilter} from '../../redux/services/tickets/guestSearch.js' */

const PAGE = 30;
/** @type {Record<'entrance' | 'exit', Record<string, string>>} */
const FILTERS = {
  entrance: { everyone: 'All', 'not-arrived': 'Not arrived' },
  exit: { everyone: 'All', inside: 'Inside' },
};

/**
 * A search of this phone's ticket list, in the camera's place.
 * @param {{onClose: () => void}} props
 */
export function FindGuest({ onClose }) {
  const dispatch = useAppDispatch();
  const hasList = useAppSelector((state) => selectList(state) !== null);
  const isExit = useAppSelector((state) => !!selectAssignment(state)?.session.exit);
  const [search, setSearch] = useState({
    query: '',
    filter: /** @type {GuestFilter} */ ('everyone'),
    limit: PAGE,
  });
  const { query, filter, limit } = search;
  const { ready, guests, more } = useGuests(search);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true)).remove;
  }, [onClose]);

  /** @param {string} code */
  function admit(code) {
    // The search stays open for the rest of a family, and the card needs the keyboard's room.
    Keyboard.dismiss();
    dispatch(admitGuest(code));
  }

  return (
    <>
      <SearchField
        testID="guest-search"
        label="Find a guest"
        autoFocus
        value={query}
        onChange={(text) => setSearch({ ...search, query: text, limit: PAGE })}
      >
        <IconButton testID="close-search" icon="arrow-left" label="Back" onPress={onClose} />
      </SearchField>
      <View style={styles.head}>
        <View style={styles.fill}>
          <FilterChips
            labels={FILTERS[isExit ? 'exit' : 'entrance']}
            selected={filter}
            onSelect={(chosen) =>
              setSearch({ query, filter: /** @type {GuestFilter} */ (chosen), limit: PAGE })
            }
          />
        </View>
        <Count />
      </View>
      {guests.length === 0 ? (
        <Message {...whyNobody({ hasList, ready, ...search })} />
      ) : (
        <FlatList
          // Within one search a row keeps its place, so it can tell when its guest changes.
          key={`${filter} ${query}`}
          keyExtractor={(_, place) => String(place)}
          data={guests}
          renderItem={({ item }) => <GuestRow guest={item} onAdmit={admit} />}
          initialNumToRender={8}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListFooterComponentStyle={styles.foot}
          ListFooterComponent={
            more ? (
              <Button
                label="Show more"
                onPress={() => setSearch({ ...search, limit: limit * 2 })}
              />
            ) : null
          }
        />
      )}
      <View style={styles.card}>
        <CurrentResult compact />
      </View>
    </>
  );
}

/** Guests whom this door does not expect may be inside too, so the two numbers can differ. */
function Count() {
  const session = useAppSelector((state) => selectAssignment(state)?.session);
  const count = useGuestCount();
  if (!session || !count) return null;
  const { inside, expected, insideAt } = count;
  const everyone = insideAt.get(session.checkpoint ?? '') ?? 0;
  const figure = session.exit
    ? `${formatNumber(everyone)} inside`
    : `${formatNumber(inside)} of ${formatNumber(expected)} in`;
  const text = { maxFontSizeMultiplier: BAR_SCALE, style: styles.right };
  return (
    <View accessible style={styles.count}>
      <Text variant="detail" tone="muted" {...text}>
        People
      </Text>
      <Text testID="guest-count" variant="label" {...text}>
        {figure}
      </Text>
      {!session.exit && everyone !== inside && (
        <Text variant="detail" {...text}>{`${formatNumber(everyone)} inside in all`}</Text>
      )}
    </View>
  );
}

/**
 * @param {{hasList: boolean, ready: boolean, query: string, filter: GuestFilter}} search
 * @returns {Parameters<typeof Message>[0]}
 */
function whyNobody({ hasList, ready, query, filter }) {
  if (!hasList) {
    const detail = 'The search works once it has downloaded. Until then, scan or type the code.';
    return { icon: 'cloud-off-outline', title: 'This phone has no ticket list', detail };
  }
  if (!ready) return { title: 'Reading the ticket list…' };
  if (query.trim()) {
    const detail = {
      everyone:
        'Try a part of the name, the name of whoever bought the ticket, or the order number.',
      'not-arrived': 'They may be in already. Look under All.',
      inside: 'Their way in may not have reached this phone. Look under All.',
    }[filter];
    return { icon: 'account-search', title: 'Nobody found', detail };
  }
  if (filter === 'not-arrived') return { icon: 'check-bold', title: 'Nobody is still to come' };
  const title = filter === 'inside' ? 'Nobody is inside' : 'The list has no tickets';
  return { icon: 'account-search', title };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER },
  count: { maxWidth: '45%', paddingLeft: 8, paddingBottom: 8 },
  right: { textAlign: 'right' },
  list: COLUMN,
  foot: { padding: GUTTER },
  card: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
