import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors, type ColorName } from '../../constants/theme';
import { WREN_BODY_PATH, WREN_LEG_WIDTH, WREN_LEGS_PATH, WREN_MARK_VIEW_BOX } from '../../constants/wrenMark';

export function WrenMark({ size, color = 'accent' }: { size: number; color?: ColorName }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={WREN_MARK_VIEW_BOX}>
        <Path d={WREN_BODY_PATH} fill={colors[color]} fillRule="evenodd" />
        <Path
          d={WREN_LEGS_PATH}
          fill="none"
          stroke={colors[color]}
          strokeWidth={WREN_LEG_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
