import { defineWords } from '@miradouro/domain/language';

// Each language goes by its own name, so that its speakers find it from any other.
const LANGUAGE_NAMES = { pt: 'Português', en: 'English' };

export const words = defineWords({
  en: {
    settings: 'Settings',
    general: 'General',
    language: 'Language',
    languages: { system: 'System', ...LANGUAGE_NAMES },
    followsLanguage: 'Follows this device’s language',
    fallback: 'Anything that has no English text shows in Portuguese.',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    followsAppearance: 'Light or dark, as this device is',
    textSize: 'Text follows the size set on this device or in this browser.',
  },
  pt: {
    settings: 'Definições',
    general: 'Geral',
    language: 'Idioma',
    languages: { system: 'Sistema', ...LANGUAGE_NAMES },
    followsLanguage: 'Segue o idioma deste dispositivo',
    fallback: 'O que não tiver texto em inglês aparece em português.',
    appearance: 'Aspeto',
    appearances: { system: 'Sistema', light: 'Claro', dark: 'Escuro' },
    followsAppearance: 'Claro ou escuro, como este dispositivo',
    textSize: 'O texto segue o tamanho definido neste dispositivo ou navegador.',
  },
});
