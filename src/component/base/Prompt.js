import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { COLUMN, GUTTER, themedStyles, TYPE } from '../theme/theme.js';
import { Announced } from './Announced';
import { Button } from './Button.js';
import { liftNeeded } from './TapShield.js';
import { Text } from './Text.js';
import { useIsStable } from './useIsStable.js';

/** Room for the question and the start of what it says, with large text too. */
const LEAST_WORDS = 150;

/** @typedef {{label: string, onPress: () => void, testID: string}} Final */
/** @typedef {import('react').PropsWithChildren<{title: string, detail: string, final?: Final}>} PromptProps */

/**
 * A question docked at the foot of a screen, in thumb reach. Children are its ordinary answers.
 *
 * `final` is the answer that cannot be taken back. It is disabled at first, and stands clear of the
 * last tap and above every place where an answer has been, unless that would hide the question.
 * @param {PromptProps} props
 */
export function Prompt(props) {
  // Places that were measured at one width mean nothing at another.
  return <Dock key={useWindowDimensions().width} {...props} />;
}

/** @param {PromptProps} props */
function Dock({ title, detail, final, children }) {
  const styles = useStyles();
  const [tallest, setTallest] = useState(0);
  const [wordsHeight, setWordsHeight] = useState(0);
  const place = useRef(/** @type {View | null} */ (null));
  const laidOut = tallest > 0;
  useEffect(() => {
    if (!laidOut) return;
    place.current?.measure((_x, _y, _width, height, _left, top) => {
      const lift = liftNeeded(top, height);
      setTallest((now) => now + lift);
    });
  }, [laidOut, title]);

  return (
    <View testID="prompt" style={styles.dock}>
      <View style={styles.content}>
        <ScrollView
          tabIndex={0}
          style={[styles.scroll, { minHeight: Math.min(wordsHeight, LEAST_WORDS) }]}
          onContentSizeChange={(_, height) => setWordsHeight(height)}
        >
          <Announced text={`${title}. ${detail}`} style={styles.words}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text maxFontSizeMultiplier={TYPE.heading.maxScale}>{detail}</Text>
          </Announced>
        </ScrollView>
        {final && (
          <View ref={place} collapsable={false}>
            <FinalAnswer key={title} {...final} />
          </View>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.clearance, laidOut && { height: tallest }]}
          contentContainerStyle={styles.atFoot}
        >
          <View
            style={styles.answers}
            onLayout={({ nativeEvent: { layout } }) =>
              setTallest((now) => Math.max(now, layout.height))
            }
          >
            {Children.map(children, (child) => child && <View style={styles.answer}>{child}</View>)}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

/** @param {Final} props */
function FinalAnswer(props) {
  const isStable = useIsStable(props.label, { atFirst: false });
  return <Button kind="danger" disabled={!isStable} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  dock: {
    flexShrink: 1,
    maxHeight: '100%',
    borderTopWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.wash,
  },
  // Short of room the words scroll first, so the answers keep their places.
  scroll: { flexGrow: 0, flexShrink: 1000 },
  clearance: { flexGrow: 0, flexShrink: 1 },
  atFoot: { flexGrow: 1, justifyContent: 'flex-end' },
  content: { ...COLUMN, flexShrink: 1, gap: 8, padding: GUTTER },
  words: { gap: 4, marginBottom: 4 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  answer: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
