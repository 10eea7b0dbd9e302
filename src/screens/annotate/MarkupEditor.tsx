import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MeasuredFrame } from '../../components/photos/MeasuredFrame';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { PhotoMessage } from '../../components/photos/PhotoMessage';
import { DiscardChangesGuard } from '../../components/ui/DiscardChangesGuard';
import { Screen } from '../../components/ui/Screen';
import { markupColors } from '../../constants/theme';
import { getUserMessage } from '../../domain/errors';
import { createEditorState, reduceEditorState } from '../../domain/markup/editorState';
import type { AnnotatedPhoto, Shape } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import type { ServiceContext } from '../../services/ServiceContext';
import { EditorHeader } from './EditorHeader';
import { EditorToolPanel } from './EditorToolPanel';
import { LabelSheet, type LabelEdit } from './LabelSheet';
import { MarkupCanvas } from './MarkupCanvas';
import { ShapeBar } from './ShapeBar';
import { useEditorResources } from './useEditorResources';

interface MarkupEditorProps {
  photo: AnnotatedPhoto;
  saveShapes: (context: ServiceContext, photoId: string, shapes: Shape[]) => Promise<void>;
}

export function MarkupEditor({ photo, saveShapes }: MarkupEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const { resources, error } = useEditorResources(photo);
  const [state, dispatch] = useReducer(reduceEditorState, createEditorState(photo.shapes, markupColors.red));
  const [labelEdit, setLabelEdit] = useState<LabelEdit | null>(null);
  const saving = useServiceMutation((context, shapes: Shape[]) => saveShapes(context, photo.id, shapes));
  // Not a comparison with `photo.shapes`, which a sync can change while the editor is open.
  const hasChanges = state.undoStack.length > 0;

  // In an effect, so that the guard has been released by the time the screen closes.
  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  const editorProps = { state, dispatch, onEditLabel: setLabelEdit };
  const hasFailed = error !== undefined;
  return (
    <Screen tone="dark" footer={!hasFailed && <EditorToolPanel state={state} dispatch={dispatch} />}>
      <EditorHeader
        state={state}
        dispatch={dispatch}
        isEditable={!hasFailed}
        isSaving={saving.isPending || saving.isSuccess}
        onCancel={() => navigation.goBack()}
        onSave={() => (hasChanges ? saving.mutate(state.shapes) : navigation.goBack())}
      />
      <MeasuredFrame>
        {(frame) => {
          if (resources) return <MarkupCanvas {...editorProps} {...resources} frame={frame} />;
          if (!hasFailed) {
            return (
              <PhotoImage photo={photo} variant="report" contentFit="contain" isDark style={styles.fill} />
            );
          }
          const message = getUserMessage(error, 'Couldn’t open this photo.');
          return <PhotoMessage icon={ImageOff} message={message} isDark />;
        }}
      </MeasuredFrame>
      {!hasFailed && <ShapeBar {...editorProps} drawing={resources?.drawing} />}
      {labelEdit && <LabelSheet edit={labelEdit} dispatch={dispatch} onClose={() => setLabelEdit(null)} />}
      <DiscardChangesGuard
        hasChanges={hasChanges && !saving.isSuccess}
        message="Your changes to this photo’s markup have not been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
