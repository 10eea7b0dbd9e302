import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { WREN_BODY_PATH, WREN_LEG_WIDTH, WREN_LEGS_PATH, WREN_MARK_VIEW_BOX } from '../../constants/wrenMark';

export function WrenMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={WREN_MARK_VIEW_BOX}>
        <Path d={WREN_BODY_PATH} fill={colors.accent} fillRule="evenodd" />
        <Path
          d={WREN_LEGS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={WREN_LEG_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
