// Stands in for react-native, react-native-sound and react-native-haptic-feedback under Node.

export const device = { players: [], heard: [], felt: [], broken: new Set() };

function use(part) {
  if (device.broken.has(part)) throw new Error(`The ${part} is broken`);
}

export const Platform = { OS: 'ios' };

export function triggerPattern(events) {
  use('motor');
  device.felt.push(events);
}

export default class Sound {
  static setCategory(category, mixWithOthers) {
    use('speaker');
    device.session = { category, mixWithOthers };
  }

  constructor(file) {
    use('speaker');
    this.file = file;
    device.players.push(this);
  }

  play(onEnd) {
    use('speaker');
    // As on Android, a player that is still sounding ignores the call.
    if (this.end) return;
    this.end = onEnd;
    device.heard.push(this.file);
  }

  release() {
    device.players.splice(device.players.indexOf(this), 1);
  }
}

/** Node's module hook, which sends the three imports here. */
export const resolve = (specifier, context, next) =>
  next(specifier.startsWith('react-native') ? import.meta.url : specifier, context);
