import { StyleSheet, View } from 'react-native';
import { IconButton } from '../base/Button.js';
import { Text } from '../base/Text.js';
import { t } from '../language/language.js';
import { BAR_SCALE, INK, RADIUS, SCRIM, TOUCH, WHITE } from '../theme/theme.js';

const STROKE = 4;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE },
  { top: 0, right: 0, borderTopWidth: STROKE, borderRightWidth: STROKE },
  { bottom: 0, left: 0, borderBottomWidth: STROKE, borderLeftWidth: STROKE },
  { bottom: 0, right: 0, borderBottomWidth: STROKE, borderRightWidth: STROKE },
];

const hints = () => ({
  starting: t('camera.startingTheCamera'),
  needsTap: t('camera.tapOnceKeep'),
  ticket: t('camera.holdTicketCode'),
  exit: t('camera.scanGuestsWho'),
  invitation: t('camera.holdInvitationIn'),
});

/**
 * An aid to aiming, set high so that a card leaves it free. Codes are read outside it too.
 * @param {object} props
 * @param {boolean} props.starting
 * @param {import('./CameraHelp.js').Subject} [props.subject]
 * @param {boolean} [props.needsTap]
 * @param {boolean} props.torch
 * @param {(on: boolean) => void} [props.onTorch] Left out for a camera with no torch.
 * @param {() => void} [props.onSwitch] Left out where there is no other camera.
 */
export function Viewfinder({ starting, subject = 'ticket', needsTap, torch, onTorch, onSwitch }) {
  return (
    <View style={styles.layer}>
      <View style={styles.top}>
        <View style={[styles.slot, onSwitch && styles.control]}>
          {onSwitch && (
            <IconButton
              testID="camera-switch"
              icon="camera-flip-outline"
              label={t('camera.switchCamera')}
              color={WHITE}
              onPress={onSwitch}
            />
          )}
        </View>
        <Text variant="label" color={WHITE} maxFontSizeMultiplier={BAR_SCALE} style={styles.hint}>
          {hints()[starting ? 'starting' : needsTap ? 'needsTap' : subject]}
        </Text>
        <View style={[styles.slot, onTorch && (torch ? styles.lit : styles.control)]}>
          {onTorch && (
            <IconButton
              testID="camera-torch"
              icon="flashlight"
              label={torch ? t('camera.turnTorchOff') : t('camera.turnTorchOn')}
              color={torch ? INK : WHITE}
              onPress={() => onTorch(!torch)}
            />
          )}
        </View>
      </View>
      <View style={styles.frame}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
      </View>
      <View style={styles.rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', gap: 8, padding: 8 },
  top: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  slot: { width: TOUCH, height: TOUCH, borderRadius: RADIUS },
  control: { backgroundColor: SCRIM },
  lit: { backgroundColor: WHITE },
  hint: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: SCRIM,
    textAlign: 'center',
  },
  frame: { flex: 3, width: '72%', maxWidth: 360, maxHeight: 280, marginTop: 'auto' },
  corner: { position: 'absolute', width: 32, height: 32, borderColor: WHITE },
  rest: { flex: 2, maxHeight: 220, marginBottom: 'auto' },
});
