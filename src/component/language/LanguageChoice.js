import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../base/Button.js';
import { LANGUAGES, t, useLanguage } from './language.js';

/**
 * A button with the present language, which unfolds the others. Each is named in its own words, so
 * that it can be found from a language that one cannot read.
 * Children stand before the button.
 * @param {import('react').PropsWithChildren<{chosen: string | null, onChoose: (language: string | null) => void}>} props
 */
export function LanguageChoice({ chosen, onChoose, children }) {
  const [isOpen, setOpen] = useState(false);
  const spoken = useLanguage();
  const name = LANGUAGES.find(({ language }) => language === spoken)?.name ?? '';
  const choices = [...LANGUAGES, { language: null, name: t('language.asOnPhone') }];
  return (
    <View style={styles.all}>
      <View style={!!children && styles.row}>
        {children}
        <Button
          testID="language"
          icon="translate"
          label={name}
          spoken={t('language.languageName', { name })}
          expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <View style={styles.choices}>
          {choices.map(({ language, name: label }) => (
            <View key={language} style={styles.choice}>
              <Button
                testID={`language-${language ?? 'phone'}`}
                kind={language === chosen ? 'main' : 'plain'}
                icon={language === chosen ? 'check' : undefined}
                label={label}
                language={language ?? undefined}
                onPress={() => {
                  setOpen(false);
                  onChoose(language);
                }}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
