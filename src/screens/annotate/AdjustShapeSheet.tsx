import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { colors, radii, spacing } from '../../constants/theme';
import { moveShape, scaleShape } from '../../domain/markup/transformShape';
import type { Shape } from '../../domain/records';
import type { DrawingContext } from '../../services/photos/drawing/DrawingContext';
import { measureShape } from '../../services/photos/drawing/measureShape';
import { SHAPE_NAMES } from './markupNames';

/** In sheet units. */
const MOVE_STEP = 30;
const SCALE_STEP = 1.2;
const ROTATION_STEP = Math.PI / 8;

const MOVE_OPTIONS = [
  { label: 'Move left', icon: ArrowLeft, offset: { x: -MOVE_STEP, y: 0 } },
  { label: 'Move up', icon: ArrowUp, offset: { x: 0, y: -MOVE_STEP } },
  { label: 'Move down', icon: ArrowDown, offset: { x: 0, y: MOVE_STEP } },
  { label: 'Move right', icon: ArrowRight, offset: { x: MOVE_STEP, y: 0 } },
];

interface AdjustShapeSheetProps {
  drawing: DrawingContext;
  shape: Shape;
  onChange: (shape: Shape) => void;
  onClose: () => void;
}

/** Moves, resizes and turns a shape in steps, for users who cannot drag. */
export function AdjustShapeSheet({ drawing, shape, onChange, onClose }: AdjustShapeSheetProps): ReactElement {
  function applyScale(factor: number, angle: number): void {
    onChange(scaleShape(measureShape(drawing, shape), factor, angle, drawing.sheet));
  }

  return (
    <Sheet title={`Adjust ${SHAPE_NAMES[shape.type]}`} onClose={onClose}>
      <View style={styles.moveRow}>
        {MOVE_OPTIONS.map(({ offset, ...option }) => (
          <IconButton
            key={option.label}
            {...option}
            onPress={() => onChange(moveShape(measureShape(drawing, shape), offset, drawing.sheet))}
            style={styles.moveButton}
          />
        ))}
      </View>
      <ButtonRow>
        <Button label="Smaller" variant="secondary" onPress={() => applyScale(1 / SCALE_STEP, 0)} />
        <Button label="Larger" variant="secondary" onPress={() => applyScale(SCALE_STEP, 0)} />
        {shape.type === 'arrow' && (
          <Button label="Turn" variant="secondary" onPress={() => applyScale(1, ROTATION_STEP)} />
        )}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveRow: { flexDirection: 'row', gap: spacing.sm },
  moveButton: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.control,
    backgroundColor: colors.brandTintLight,
  },
});
