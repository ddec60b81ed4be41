import { Dimensions } from 'react-native';
import { devSettings } from '../devSettings';
import { applyFontScaleLimits } from './applyFontScaleLimits';

/** Those of a 390 × 844 iPhone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** react-native-safe-area-context measures the padding of this element. */
const SAFE_AREA_RULE = `body > div[style*='safe-area-inset'] {
  padding-top: ${SAFE_AREA_INSETS.top}px !important;
  padding-bottom: ${SAFE_AREA_INSETS.bottom}px !important;
}`;

/** Applies `hasSafeAreaInsets` and `fontScale`, for which a browser has no setting. Call it before the first render. */
export function simulateDisplay(): void {
  const { hasSafeAreaInsets, fontScale } = devSettings.getState();
  const styleElement = document.head.appendChild(document.createElement('style'));
  styleElement.textContent = `
    * { scrollbar-width: none; }
    html { text-size-adjust: ${fontScale * 100}% !important; }
    ${hasSafeAreaInsets ? SAFE_AREA_RULE : ''}
  `;

  if (fontScale === 1) return;
  applyFontScaleLimits(fontScale);
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
