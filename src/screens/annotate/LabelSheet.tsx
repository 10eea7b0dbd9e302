import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { parseLabelText } from '../../domain/markup/createShapes';
import type { Shape } from '../../domain/records';
import { getValidationMessage } from '../../domain/validateText';
import type { EditorProps } from './EditorProps';

/** A label without `text` is new, and is added at `index`. */
export interface LabelEdit {
  index: number;
  label: Shape;
}

interface LabelSheetProps extends Pick<EditorProps, 'dispatch'> {
  edit: LabelEdit;
  onClose: () => void;
}

export function LabelSheet({ edit: { index, label }, dispatch, onClose }: LabelSheetProps): ReactElement {
  const [text, setText] = useState(label.text ?? '');
  const [error, setError] = useState<string | null>(null);

  function submitText(): void {
    const message = getValidationMessage(parseLabelText, text);
    setError(message);
    if (message !== null) return;
    const labelText = parseLabelText(text);
    if (labelText !== label.text) dispatch({ type: 'putShape', index, shape: { ...label, text: labelText } });
    onClose();
  }

  return (
    <Sheet
      title={label.text === undefined ? 'Add a label' : 'Edit label'}
      // Closing keeps what was typed, as tapping outside a text box does in the phone's own markup tool.
      onClose={text.trim() === '' ? onClose : submitText}
      footer={<Button label="Done" onPress={submitText} />}
    >
      <TextField
        label="Label text"
        defaultValue={label.text}
        error={error}
        autoFocus
        returnKeyType="done"
        onChangeText={(value) => {
          setText(value);
          setError(null);
        }}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
