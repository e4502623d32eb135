// Each weight has its own entry point; importing a package root would bundle every weight.
import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_600SemiBold } from "@expo-google-fonts/archivo/600SemiBold";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Oswald_600SemiBold } from "@expo-google-fonts/oswald/600SemiBold";

export const FONT_ASSETS = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  IBMPlexMono_500Medium,
  Oswald_600SemiBold,
};
