import { useEffect, useState } from 'react';
import { BackHandler, FlatList, Platform, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../component/base/Button.js';
import { FilterChips } from '../../component/base/FilterChips.js';
import { formatNumber } from '../../component/base/format.js';
import { Message } from '../../component/base/Message.js';
import { SearchField } from '../../component/base/SearchField.js';
import { Text } from '../../component/base/Text.js';
import { BAR_SCALE, COLUMN, GUTTER } from '../../component/theme/theme.js';
import { useAppDispatch, useAppSelector, useGuests } from '../../redux/hooks.js';
import { selectList } from '../../redux/list/selectors.js';
import { admitGuest } from '../../redux/scan/pacing.js';
import { CurrentResult } from '../shared/CurrentResult.js';
import { GuestRow } from './GuestRow.js';

const PAGE = 30;
const FILTERS = { everyone: 'All', 'not-arrived': 'Not arrived' };

/**
 * A search of this phone's ticket list, in the camera's place.
 * @param {{onClose: () => void}} props
 */
export function FindGuest({ onClose }) {
  const dispatch = useAppDispatch();
  const hasList = useAppSelector((state) => selectList(state) !== null);
  const [search, setSearch] = useState({ query: '', notArrivedOnly: false, limit: PAGE });
  const { query, notArrivedOnly, limit } = search;
  const { ready, guests, more, inside, expected } = useGuests(search);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true)).remove;
  }, [onClose]);

  /** @param {string} code */
  function admit(code) {
    dispatch(admitGuest(code));
    onClose();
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
            labels={FILTERS}
            selected={notArrivedOnly ? 'not-arrived' : 'everyone'}
            onSelect={(filter) =>
              setSearch({ query, notArrivedOnly: filter === 'not-arrived', limit: PAGE })
            }
          />
        </View>
        {ready && (
          <Text
            testID="guest-count"
            variant="label"
            maxFontSizeMultiplier={BAR_SCALE}
            style={styles.count}
          >
            {`${formatNumber(inside)} of ${formatNumber(expected)} in`}
          </Text>
        )}
      </View>
      {guests.length === 0 ? (
        <Message {...whyNobody({ hasList, ready, ...search })} />
      ) : (
        <FlatList
          // Within one search a row keeps its place, so it can tell when its guest changes.
          key={`${notArrivedOnly} ${query}`}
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

/**
 * @param {{hasList: boolean, ready: boolean, query: string, notArrivedOnly: boolean}} search
 * @returns {Parameters<typeof Message>[0]}
 */
function whyNobody({ hasList, ready, query, notArrivedOnly }) {
  if (!hasList) {
    const detail = 'The search works once it has downloaded. Until then, scan or type the code.';
    return { icon: 'cloud-off-outline', title: 'This phone has no ticket list', detail };
  }
  if (!ready) return { title: 'Reading the ticket list…' };
  if (query.trim()) {
    const detail = notArrivedOnly
      ? 'They may be in already. Look under All.'
      : 'Try a part of the name, or the name of whoever bought the ticket.';
    return { icon: 'account-search', title: 'Nobody found', detail };
  }
  return notArrivedOnly
    ? { icon: 'check-bold', title: 'Nobody is still to come' }
    : { icon: 'account-search', title: 'The list has no tickets' };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER },
  count: { maxWidth: '45%', paddingBottom: 8, textAlign: 'right' },
  list: COLUMN,
  foot: { padding: GUTTER },
  card: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
