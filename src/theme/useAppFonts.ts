import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontAssets } from './typography';

/** Loads the text and icon fonts. Returns true once loading has succeeded or failed. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, error] = useFonts({ ...fontAssets, ...Ionicons.font });
  return areFontsLoaded || error !== null;
}
