import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { getUserMessage } from '../../domain/errors';
import { describeTemplate } from '../../domain/report/describeReport';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import type { TemplateContent } from '../../services/report/reportTemplates';
import type { ServiceContext } from '../../services/ServiceContext';

interface TemplateNameSheetProps {
  title: string;
  initialName: string;
  content: TemplateContent;
  saveName: (context: ServiceContext, name: string) => Promise<void>;
  onClose: () => void;
}

export function TemplateNameSheet({
  title,
  initialName,
  content,
  saveName,
  onClose,
}: TemplateNameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);
  const saving = useServiceMutation(saveName, { onSuccess: onClose, handleError: () => true });
  const submitName = (): void => saving.mutate(name);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" isLoading={saving.isPending} onPress={submitName} />}
    >
      <TextField
        autoFocus
        label="Template name"
        hint={describeTemplate(content)}
        error={saving.error && getUserMessage(saving.error, 'Couldn’t save. Try again.')}
        returnKeyType="done"
        defaultValue={initialName}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
