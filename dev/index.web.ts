// The entry point of the browser preview. Skia must load before any module that draws.
import "expo"; // Installs the loader behind import().

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() => import("./startPreview"));
