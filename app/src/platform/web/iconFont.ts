import { createIconSet } from '@react-native-vector-icons/common';
import { fontUrl, glyphMap } from 'virtual:icon-subset';
import type { Services } from '../services';

const FONT_FAMILY = 'MaterialDesignIcons';

export function loadIconFont(): Services['IconFont'] {
  document.fonts.add(new FontFace(FONT_FAMILY, `url("${fontUrl}")`, { display: 'block' }));
  return createIconSet(glyphMap, { postScriptName: FONT_FAMILY, fontFileName: `${FONT_FAMILY}.ttf` });
}
