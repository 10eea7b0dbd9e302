import type { Dispatch } from 'react';

import type { EditorAction, EditorState } from '../../domain/markup/editorState';

export interface EditorProps {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
}
