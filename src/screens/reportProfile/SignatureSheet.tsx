import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { Sheet } from '../../components/ui/Sheet';
import { colors, radii, spacing } from '../../constants/theme';
import { createSignaturePath, SIGNATURE_STROKE_WIDTH, type Stroke } from '../../domain/report/signaturePath';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { saveSignature } from '../../services/report/reportProfile';

const PAD_HEIGHT = 200;

export function SignatureSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const saving = useServiceMutation(saveSignature, { onSuccess: onClose });
  const isEmpty = strokes.length === 0;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature-drag')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        // What is drawn outside the pad could not be seen before it is saved.
        .shouldCancelWhenOutside(true)
        .onBegin(({ x, y }) => setStrokes((current) => [...current, [{ x, y }]]))
        .onUpdate(({ x, y }) =>
          setStrokes((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), { x, y }]]),
        ),
    [],
  );

  const buttons = (
    <ButtonRow>
      <Button label="Clear" variant="secondary" disabled={isEmpty} onPress={() => setStrokes([])} />
      <Button
        label="Save"
        disabled={isEmpty}
        isLoading={saving.isPending}
        onPress={() => saving.mutate(strokes)}
      />
    </ButtonRow>
  );
  return (
    <>
      <Sheet
        title="Your signature"
        layout="list"
        footer={buttons}
        onClose={isEmpty ? onClose : () => setIsDiscarding(true)}
      >
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label="Signature pad" style={styles.pad}>
            <View style={styles.baseline}>
              <AppText variant="caption" color="textSecondary" align="center" selectable={false}>
                Sign with your finger
              </AppText>
            </View>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Path
                d={createSignaturePath(strokes)}
                fill="none"
                stroke={colors.brand}
                strokeWidth={SIGNATURE_STROKE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </GestureDetector>
      </Sheet>
      {isDiscarding && (
        <DiscardChangesSheet
          message="Your signature has not been saved."
          onDiscard={onClose}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pad: {
    justifyContent: 'flex-end',
    height: PAD_HEIGHT,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.brandTintLight,
  },
  baseline: {
    margin: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.controlOutline,
  },
});
