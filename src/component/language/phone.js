// Hermes has no Intl.PluralRules, and without it i18next picks wrong plurals in silence.
import 'intl-pluralrules';
import { I18nManager, Platform, Settings } from 'react-native';

/** @returns {readonly string[]} Android tells only the first. */
export const phoneLanguages = () =>
  Platform.OS === 'ios'
    ? (Settings.get('AppleLanguages') ?? [])
    : [I18nManager.getConstants().localeIdentifier ?? ''];

/**
 * A phone's screen reader is told by each text and control.
 * @type {(locale: string) => void}
 */
export const tellScreenReaders = () => {};
