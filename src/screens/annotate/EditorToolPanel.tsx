import Circle from 'lucide-react-native/icons/circle';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from '../../components/photos/ToolButton';
import { ToolPanel } from '../../components/photos/ToolPanel';
import { AppPressable } from '../../components/ui/AppPressable';
import { colors, radii, spacing } from '../../constants/theme';
import type { EditorProps } from './EditorProps';
import { COLOR_OPTIONS } from './markupNames';

const TOOL_OPTIONS = [
  { tool: 'select', label: 'Select', icon: MousePointer2 },
  { tool: 'arrow', label: 'Arrow', icon: MoveUpRight },
  { tool: 'circle', label: 'Circle', icon: Circle },
  { tool: 'path', label: 'Draw', icon: PencilLine },
  { tool: 'label', label: 'Label', icon: Type },
] as const;

export function EditorToolPanel({ state, dispatch }: EditorProps): ReactElement {
  return (
    <ToolPanel>
      <View role="radiogroup" aria-label="Colour" style={styles.row}>
        {COLOR_OPTIONS.map(({ name, color }) => (
          <AppPressable
            key={color}
            label={name}
            role="radio"
            aria-checked={color === state.color}
            onPress={() => dispatch({ type: 'selectColor', color })}
            style={styles.swatchTarget}
          >
            <View style={[styles.ring, color === state.color && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </AppPressable>
        ))}
      </View>
      <View role="radiogroup" aria-label="Tool" style={styles.row}>
        {TOOL_OPTIONS.map(({ tool, ...option }) => (
          <ToolButton
            key={tool}
            {...option}
            isSelected={tool === state.tool}
            onPress={() => dispatch({ type: 'selectTool', tool })}
          />
        ))}
      </View>
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  swatchTarget: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 3, borderColor: colors.transparent, borderRadius: radii.pill },
  selectedRing: { borderColor: colors.onDark },
  swatch: { width: 32, height: 32, borderRadius: radii.pill },
});
