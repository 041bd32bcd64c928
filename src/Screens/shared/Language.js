import { LanguageChoice } from '../../component/language/LanguageChoice.js';
import { languageChosen, selectAccount } from '../../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';

/** @param {import('react').PropsWithChildren} props */
export function Language({ children }) {
  const store = useAppStore();
  const chosen = useAppSelector((state) => selectAccount(state).language);
  return (
    <LanguageChoice
      chosen={chosen}
      onChoose={(language) => store.dispatch(languageChosen(language))}
    >
      {children}
    </LanguageChoice>
  );
}
