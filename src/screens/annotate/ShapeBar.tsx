import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { sizes, spacing } from '../../constants/theme';
import { createShapeAt } from '../../domain/markup/createShapes';
import type { Tool } from '../../domain/markup/drag';
import { getSelectedShape } from '../../domain/markup/editorState';
import type { DrawingContext } from '../../services/photos/drawing/DrawingContext';
import { AdjustShapeSheet } from './AdjustShapeSheet';
import type { EditorProps } from './EditorProps';
import type { LabelEdit } from './LabelSheet';
import { describeShape, SHAPE_NAMES } from './markupNames';

const TOOL_HINTS: Record<Tool, string> = {
  select: 'Tap a shape to change it',
  arrow: 'Drag towards the spot',
  circle: 'Drag across the spot',
  path: 'Draw with one finger, zoom with two',
  label: 'Tap where the label goes',
};

interface ShapeBarProps extends EditorProps {
  /** Undefined while the photo loads. */
  drawing: DrawingContext | undefined;
  onEditLabel: (edit: LabelEdit) => void;
}

/** The selected shape's actions, or the tool's hint. Its buttons do without a drag what the canvas does with one. */
export function ShapeBar({ state, dispatch, drawing, onEditLabel }: ShapeBarProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'adjust' | 'choose' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { shapes, selectedIndex, tool } = state;
  const selected = getSelectedShape(state);
  if (drawing === undefined) return <View style={styles.bar} />;

  if (selected !== undefined && selectedIndex !== null) {
    const name = SHAPE_NAMES[selected.type];
    return (
      <View style={styles.bar}>
        {selected.type === 'label' && (
          <Chip
            label="Edit"
            accessibilityLabel="Edit label"
            icon={Pencil}
            variant="dark"
            onPress={() => onEditLabel({ index: selectedIndex, label: selected })}
            style={styles.shrinking}
          />
        )}
        <Chip
          label="Adjust"
          accessibilityLabel={`Adjust ${name}`}
          icon={Move}
          variant="dark"
          onPress={() => setOpenSheet('adjust')}
          style={styles.shrinking}
        />
        <Chip
          label="Delete"
          accessibilityLabel={`Delete ${name}`}
          icon={Trash2}
          variant="dark"
          onPress={() => dispatch({ type: 'deleteSelection' })}
          style={styles.shrinking}
        />
        {openSheet === 'adjust' && (
          <AdjustShapeSheet
            drawing={drawing}
            shape={selected}
            onChange={(shape) => dispatch({ type: 'putShape', index: selectedIndex, shape })}
            onClose={closeSheet}
          />
        )}
      </View>
    );
  }

  const addShape = (type: 'arrow' | 'circle' | 'label'): void => {
    const { sheet } = drawing;
    const shape = createShapeAt(type, { x: sheet.width / 2, y: sheet.height / 2 }, state.color, sheet);
    if (type === 'label') onEditLabel({ index: shapes.length, label: shape });
    else dispatch({ type: 'putShape', index: shapes.length, shape });
  };

  return (
    <View style={styles.bar}>
      <AppText
        variant="caption"
        color="onDarkSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.shrinking}
      >
        {state.isMarkupHidden ? 'Markup is hidden here, and stays in reports' : TOOL_HINTS[tool]}
      </AppText>
      {!state.isMarkupHidden && tool !== 'select' && tool !== 'path' && (
        <Chip
          label="Add"
          accessibilityLabel={`Add ${tool}`}
          icon={Plus}
          variant="dark"
          onPress={() => addShape(tool)}
        />
      )}
      {!state.isMarkupHidden && tool === 'select' && shapes.length > 0 && (
        <Chip label="Shapes" icon={Shapes} variant="dark" onPress={() => setOpenSheet('choose')} />
      )}
      {openSheet === 'choose' && (
        <OptionSheet
          title="Select a shape"
          options={shapes.map((shape, index) => ({ value: String(index), label: describeShape(shape) }))}
          selectedValues={[]}
          onSelect={(value) => {
            closeSheet();
            dispatch({ type: 'selectShape', index: Number(value) });
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
