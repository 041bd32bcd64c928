import { useEffect, useState } from 'react';
import { BackHandler, FlatList, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../component/base/Button.js';
import { FilterChips } from '../../component/base/FilterChips.js';
import { Message } from '../../component/base/Message.js';
import { SearchField } from '../../component/base/SearchField.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { BAR_SCALE, COLUMN, GUTTER } from '../../component/theme/theme.js';
import { selectAssignment, selectIsCameOnly } from '../../redux/door/selectors.js';
import { useAppStore, useAppSelector, useGuestCount, useGuests } from '../../redux/hooks.js';
import { selectList } from '../../redux/list/selectors.js';
import { searchChanged } from '../../redux/scan/scannerState.js';
import { admitGuest, searchOpened } from '../../redux/scan/pacing.js';
import { CurrentResult } from '../shared/CurrentResult.js';
import { GuestRow } from './GuestRow.js';

/** @import {GuestFilter} from '../../redux/services/tickets/guestSearch.js' */

const PAGE = 30;
/**
 * @param {{exit?: boolean, isCameOnly: boolean}} door
 * @returns {Record<string, string>}
 */
const filterNames = ({ exit, isCameOnly }) => ({
  everyone: t('find.all'),
  ...(!exit && { 'not-arrived': t('find.notArrived') }),
  ...(!isCameOnly && { inside: t('find.inside') }),
});

/**
 * A search of this phone's ticket list, in the camera's place.
 * @param {{onClose: () => void}} props
 */
export function FindGuest({ onClose }) {
  const store = useAppStore();
  const hasList = useAppSelector((state) => selectList(state) !== null);
  const exit = useAppSelector((state) => selectAssignment(state)?.session.exit);
  const isCameOnly = useAppSelector(selectIsCameOnly);
  const [search, setSearch] = useState({
    query: '',
    filter: /** @type {GuestFilter} */ ('everyone'),
    limit: PAGE,
    // Those who were scanned from this search. A filter would take their rows away, and Undo with them.
    exempt: /** @type {string[]} */ ([]),
  });
  const { query, filter, limit } = search;
  const { ready, guests, more } = useGuests(search);

  useEffect(() => searchOpened(store), [store]);

  /** @param {Partial<typeof search>} change */
  function changeSearch(change) {
    setSearch({ ...search, ...change, limit: PAGE, exempt: [] });
    store.dispatch(searchChanged());
  }

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true)).remove;
  }, [onClose]);

  /** @param {string} code */
  function admit(code) {
    // The search stays open for the rest of a family, and the card needs the keyboard's room.
    Keyboard.dismiss();
    setSearch((now) => ({ ...now, exempt: [...now.exempt, code] }));
    admitGuest(store, code);
  }

  return (
    <>
      <SearchField
        testID="guest-search"
        label={t('common.findAGuest')}
        autoFocus
        value={query}
        onChange={(text) => changeSearch({ query: text })}
      >
        <IconButton
          testID="close-search"
          icon="arrow-left"
          label={t('common.back')}
          onPress={onClose}
        />
      </SearchField>
      <View style={styles.head}>
        <View style={styles.fill}>
          <FilterChips
            labels={filterNames({ exit, isCameOnly })}
            selected={filter}
            onSelect={(chosen) => changeSearch({ filter: /** @type {GuestFilter} */ (chosen) })}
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
                label={t('find.showMore')}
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

/** Who came of those expected, and who is inside once that is another number. */
function Count() {
  const session = useAppSelector((state) => selectAssignment(state)?.session);
  const isCameOnly = useAppSelector(selectIsCameOnly);
  const count = useGuestCount();
  if (!session || !count) return null;
  const { came, expected, checkpoints } = count;
  const inside = checkpoints.get(session.checkpoint ?? '')?.inside ?? 0;
  const figure = session.exit
    ? t('find.peopleInside', { people: inside })
    : t('common.cameOfExpected', { came, total: expected });
  const text = { maxFontSizeMultiplier: BAR_SCALE, style: styles.right };
  return (
    <View accessible style={styles.count}>
      <Text variant="detail" tone="muted" {...text}>
        {t('find.people')}
      </Text>
      <Text testID="guest-count" variant="label" {...text}>
        {figure}
      </Text>
      {!session.exit && !isCameOnly && inside !== came && (
        <Text variant="detail" {...text}>
          {t('find.peopleInsideNow', { people: inside })}
        </Text>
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
    const detail = t('find.searchWorksOnce');
    return { icon: 'cloud-off-outline', title: t('find.phoneNoTicket'), detail };
  }
  if (!ready) return { title: t('find.readingTicketList') };
  if (query.trim()) {
    const detail = {
      everyone: t('find.tryPartName'),
      'not-arrived': t('find.theyMayIn'),
      inside: t('find.theirWayIn'),
    }[filter];
    return { icon: 'account-search', title: t('find.nobodyFound'), detail };
  }
  if (filter === 'not-arrived') return { icon: 'check-bold', title: t('find.nobodyStillCome') };
  const title = filter === 'inside' ? t('find.nobodyIsInside') : t('find.listNoTickets');
  return { icon: 'account-search', title };
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, maxWidth: '100%' },
  head: { ...COLUMN, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { marginLeft: 'auto', paddingRight: GUTTER, paddingBottom: 8 },
  right: { textAlign: 'right' },
  list: COLUMN,
  foot: { padding: GUTTER },
  card: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
