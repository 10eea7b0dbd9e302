import type { PreviewDependencies } from './createPreviewDependencies';

export interface ControlGroup {
  title: string;
  /** Maps each button's label to its action. */
  actions: Record<string, () => unknown>;
}

interface ControlsModule {
  createControls: (dependencies: PreviewDependencies) => ControlGroup[];
}

const controlsModules = require.context('./controls', false, /\.ts$/);

function createGroupElement({ title, actions }: ControlGroup): HTMLElement {
  const section = document.createElement('section');
  section.append(Object.assign(document.createElement('h2'), { textContent: title }));
  for (const [label, runAction] of Object.entries(actions)) {
    section.append(
      Object.assign(document.createElement('button'), { textContent: label, onclick: runAction }),
    );
  }
  return section;
}

/** Fills the panel beside the phone frame with the controls of every file in `controls/`. */
export function renderControlPanel(dependencies: PreviewDependencies): void {
  const groups = controlsModules
    .keys()
    .flatMap((key) => controlsModules<ControlsModule>(key).createControls(dependencies));
  window.parent.document.getElementById('controls')?.replaceChildren(...groups.map(createGroupElement));
}
