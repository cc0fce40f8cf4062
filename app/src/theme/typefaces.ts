import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Platform } from 'react-native';

export const FONT_FILES = { Fredoka_600SemiBold, Fredoka_700Bold, Nunito_700Bold, Nunito_800ExtraBold };

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

const FREDOKA = { semiBold: 'Fredoka_600SemiBold', bold: 'Fredoka_700Bold' };
const NUNITO = { semiBold: 'Nunito_700Bold', bold: 'Nunito_800ExtraBold' };

const VIETNAMESE_LETTER = /[ĂăĐđĨĩŨũƠơƯưẠ-ỹ]/;

/** Fredoka lacks most Vietnamese letters, and a Vietnamese name can turn up in the English interface too. */
export const displayTypeface = (language: string, text: string) =>
  language === 'vi' || VIETNAMESE_LETTER.test(text) ? NUNITO : FREDOKA;
